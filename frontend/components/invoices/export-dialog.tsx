import { useTranslation } from 'react-i18next';
import { useInvoiceYears } from '@/api/invoices';
import { ShareButton } from '@/components/files/share-button';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { useProperty } from '@/lib/property';

export function ExportDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['invoices', 'common']);
  const { path } = useProperty();
  return (
    <Dialog icon="download" title={t('exportTitle')} text={t('exportText')} onClose={onClose}>
      <Loaded query={useInvoiceYears()}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice tone="neutral" text={t('exportNothing')} />
          ) : (
            items.map(({ year, count }) => (
              <ShareButton
                key={year}
                variant="outline"
                path={`${path}/invoices.csv?year=${year}`}
                label={`${year} · ${t('invoices', { count })}`}
              />
            ))
          )
        }
      </Loaded>
      <Button variant="ghost" label={t('common:close')} onPress={onClose} />
    </Dialog>
  );
}
