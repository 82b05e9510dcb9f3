import type { EventDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useAttend } from '@/api/events';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/notice';

/** Join stays enabled on a full event: a place may have opened since it was read. */
export function AttendBar({ event: { id, joined, cancelled, phase } }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const attend = useAttend(id);
  const open = !cancelled && phase === 'upcoming';
  if (!open && !attend.error) return null;
  return (
    <ActionBar>
      <FailureNotice error={attend.error} onRetry={() => attend.mutate(Boolean(attend.variables))} />
      {open && (
        <Button
          writes
          variant={joined ? 'outline' : 'primary'}
          icon={joined ? 'user-minus' : 'user-plus'}
          label={t(joined ? 'leave' : 'join')}
          busy={attend.isPending}
          onPress={() => attend.mutate(!joined)}
        />
      )}
    </ActionBar>
  );
}
