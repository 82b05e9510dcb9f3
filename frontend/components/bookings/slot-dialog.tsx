import { describe } from '@resident/contract/errors';
import type { Resource, SlotGrid } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyBookings } from '@/api/bookings';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useProperty } from '@/lib/property';
import type { ShownSlot } from '@/lib/slot-grid';
import { BookDialog } from './book-dialog';
import { CancelDialog } from './cancel-dialog';
import { InfoDialog } from './info-dialog';
import { RevokeDialog } from './revoke-dialog';

export interface SlotDialogProps {
  resource: Resource;
  grid: SlotGrid;
  slot: ShownSlot;
  now: number;
  onClose(): void;
}

/** What tapping a slot opens: the way to book or cancel it, or why it cannot be booked. */
export function SlotDialog(props: SlotDialogProps) {
  const { resource, grid, slot, onClose } = props;
  const { t } = useTranslation('bookings');
  const { can, units } = useProperty();
  const words = useBookingWords();
  const own = useMyBookings().data?.find(({ id }) => id === slot.booking_id);
  const [revoking, setRevoking] = useState(false);
  const { state, booking_id: id } = slot;
  const booking = id
    ? { ...slot, id, resource_name: resource.name, cancel_until: own?.cancel_until }
    : undefined;

  if (state === 'free' && (units.length > 0 || can('manage_bookings'))) return <BookDialog {...props} />;
  if (booking && state === 'mine')
    return <CancelDialog title={t('yourBooking')} booking={booking} onClose={onClose} />;
  if (booking && revoking) return <RevokeDialog booking={booking} onClose={onClose} />;

  function why(): string {
    const closure = grid.closures.find((candidate) => candidate.id === slot.closure_id);
    if (closure)
      return `${closure.reason}\n${t('closedFor', { period: words.span(closure.starts_at, closure.ends_at) })}`;
    if (state === 'closed') return t('switchedOff');
    if (state === 'past') return describe({ code: 'slot_started' }, words.locale);
    if (state === 'free') return describe({ code: 'booker_has_no_unit' }, words.locale);
    return booking ? t('bookedBy', { holder: words.holder(slot) }) : t('bookedByOther');
  }

  const tone = state === 'closed' ? 'waiting' : 'neutral';
  return (
    <InfoDialog
      icon={state === 'closed' ? 'tool' : 'clock'}
      tone={tone}
      title={`${resource.name}: ${t(`states.${state}`).toLowerCase()}`}
      text={words.period(slot)}
      onClose={onClose}
    >
      <Notice tone={tone} text={why()} />
      {booking && can('manage_bookings') && (
        <Button writes variant="danger" label={t('cancelBooking')} onPress={() => setRevoking(true)} />
      )}
    </InfoDialog>
  );
}
