import type { EventDetail } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelEvent } from '@/api/events';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';

export function CancelEvent({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const cancel = useCancelEvent(event.id);
  const [asking, setAsking] = useState(false);

  return (
    <>
      {event.can_cancel && (
        <Button writes variant="danger" label={t('cancel')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmWrite
          danger
          icon="x-circle"
          title={t('cancelTitle')}
          text={t('cancelText', { title: event.title })}
          confirmLabel={t('cancel')}
          write={cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
