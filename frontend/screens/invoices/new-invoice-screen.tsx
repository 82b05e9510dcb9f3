import type { InvoiceDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useInvoice } from '@/api/invoices';
import { InvoiceForm } from '@/components/invoices/invoice-form';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Screen } from '@/components/ui/screen';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

export function NewInvoiceScreen() {
  const { t } = useTranslation('invoices');
  const go = useGo();
  const { from } = useParams<'NewInvoice'>();
  const earlier = useInvoice(from);

  /** A new invoice leads back to the list, ready for the next. One entered again takes the old one's place. */
  function done({ id, supplier }: InvoiceDetail): void {
    toast(t('done.enter', { supplier }));
    if (from) go.to('Invoices', { id });
    else go.back();
  }

  return (
    <Screen title={t('enter')}>
      {from && !earlier.data ? (
        <NotLoadedBody query={earlier} />
      ) : (
        <InvoiceForm key={from} from={earlier.data} onDone={done} />
      )}
    </Screen>
  );
}
