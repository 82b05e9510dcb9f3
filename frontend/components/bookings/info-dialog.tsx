import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';

/** Says why something cannot be done. */
export function InfoDialog({ children, ...dialog }: ComponentProps<typeof Dialog>) {
  const { t } = useTranslation();
  return (
    <Dialog tone="neutral" {...dialog}>
      {children}
      <Button variant="outline" label={t('close')} onPress={dialog.onClose} />
    </Dialog>
  );
}
