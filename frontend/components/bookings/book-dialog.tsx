import { describe } from '@resident/contract/errors';
import { cancelDeadline } from '@resident/contract/slots';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBook } from '@/api/bookings';
import { ConfirmDialog } from '@/components/ui/dialog';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useLastResource } from '@/hooks/use-last-resource';
import { hasCode, isTransient, messageOf } from '@/lib/failure';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';
import { InfoDialog } from './info-dialog';
import { Rule } from './resource-rules';
import type { SlotDialogProps } from './slot-dialog';
import { UnitChoice } from './unit-choice';

/** Shows the quota, the cut-off and the house rules, and books. */
export function BookDialog({ resource, grid, slot, now, onClose }: SlotDialogProps) {
  const { t } = useTranslation(['bookings', 'common']);
  const { units } = useProperty();
  const words = useBookingWords();
  const go = useGo();
  const book = useBook();
  const lastResource = useLastResource();
  const { name, max_future_bookings: max, cancel_cutoff_hours: cutoff } = resource;
  const [unitId, setUnitId] = useState(
    () => (grid.quota.find(({ used }) => used < max) ?? grid.quota[0])?.unit_id ?? units[0]?.id,
  );
  const { error } = book;
  const text = words.period(slot);

  function onSuccess(): void {
    lastResource.save(resource.id);
    toast(t('booked', { name, period: words.span(slot.starts_at, slot.ends_at) }));
    onClose();
  }

  // The answer was lost, but the grid has since been read again.
  const wentThrough =
    isTransient(error) &&
    grid.days.some(({ slots }) =>
      slots.some(({ starts_at, state }) => starts_at === slot.starts_at && state === 'mine'),
    );
  const finish = useEffectEvent(onSuccess);
  useEffect(() => void (wentThrough && finish()), [wentThrough]);

  if (hasCode(error, 'slot_taken') || hasCode(error, 'resource_closed')) {
    return (
      <InfoDialog icon="clock" tone="bad" title={t('notBooked')} text={text} onClose={onClose}>
        <FailureNotice error={error} />
      </InfoDialog>
    );
  }

  function showMine(): void {
    onClose();
    go.to('Bookings', { view: 'mine' });
  }

  const used = grid.quota.find((quota) => quota.unit_id === unitId)?.used;
  const refused = hasCode(error, 'limit');
  // A booking whose answer was lost may itself have filled the quota, and must still get its retry.
  const atLimit = refused || (book.isIdle && used !== undefined && used >= max);
  const send = () =>
    book.mutate({ resource_id: resource.id, starts_at: slot.starts_at, unit_id: unitId }, { onSuccess });
  const action =
    atLimit && used !== undefined
      ? { confirmLabel: t('seeMine'), cancelLabel: t('common:close'), onConfirm: showMine, local: true }
      : { confirmLabel: t('book'), onConfirm: send };
  const deadline = cancelDeadline(Date.parse(slot.starts_at), cutoff);
  const unitProblem = hasCode(error, 'invalid') ? error.details.fields?.unit_id : undefined;

  return (
    <ConfirmDialog
      icon="clock"
      tone={atLimit ? 'bad' : 'info'}
      title={t(atLimit ? 'limitTitle' : 'confirmTitle', { name })}
      text={atLimit ? `${name}\n${text}` : text}
      {...action}
      busy={book.isPending}
      error={refused || unitProblem ? undefined : error}
      onClose={onClose}
    >
      <UnitChoice
        value={unitId}
        problem={unitProblem}
        onChange={(id) => {
          book.reset();
          setUnitId(id);
        }}
      />
      {atLimit ? (
        <Notice
          tone="bad"
          text={
            refused
              ? messageOf(error, words.locale)
              : describe({ code: 'limit', params: { max } }, words.locale)
          }
        />
      ) : (
        <>
          {now > deadline && (
            <Notice tone="waiting" text={t('insideCutoff', { duration: words.duration(cutoff * 60) })} />
          )}
          <View className="gap-1.5">
            {used !== undefined && (
              <Rule icon="home" text={t('quotaAfter', { used: Math.min(used + 1, max), max })} />
            )}
            {now <= deadline && (
              <Rule
                icon="rotate-ccw"
                text={t('cancelUntil', { moment: words.moment(deadline, 'weekday') })}
              />
            )}
            <Rule icon="clipboard" text={resource.house_rules} />
          </View>
        </>
      )}
    </ConfirmDialog>
  );
}
