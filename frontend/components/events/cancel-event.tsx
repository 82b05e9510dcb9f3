import type { EventDetail } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelEvent } from '@/api/events';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';

export function CancelEvent({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const cancel = useCancelEvent(event.id);
  const [asking, setAsking] = useState(false);
  function close(): void {
    setAsking(false);
    cancel.reset();
  }
  return (
    <>
      {event.can_cancel && (
        <Button writes variant="danger" label={t('cancel')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmDialog
          danger
          icon="x-circle"
          title={t('cancelTitle')}
          text={t('cancelText', { title: event.title })}
          confirmLabel={t('cancel')}
          busy={cancel.isPending}
          error={cancel.error}
          onConfirm={() => cancel.mutate(undefined, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
