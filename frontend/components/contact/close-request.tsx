import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseRequest } from '@/api/contact';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';

export function CloseRequest({ id }: { id: string }) {
  const { t } = useTranslation('contact');
  const close = useCloseRequest(id);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button writes variant="outline" icon="check" label={t('close')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmWrite
          icon="check-circle"
          title={t('closeTitle')}
          text={t('closeText')}
          confirmLabel={t('close')}
          write={close}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
