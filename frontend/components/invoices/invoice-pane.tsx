import type { InvoiceDetail } from '@resident/contract/schemas';
import { useStoredFile } from '@/api/files';
import { useInvoice } from '@/api/invoices';
import { FileViewer } from '@/components/files/file-viewer';
import { ShareButton } from '@/components/files/share-button';
import { Body } from '@/components/ui/body';
import type { Loadable } from '@/components/ui/loaded';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { InvoiceActions } from './invoice-actions';
import { InvoiceFacts } from './invoice-facts';
import { InvoiceTrail, PreviousInvoices } from './invoice-record';
import { useInvoiceWords } from './use-invoice-words';

interface Props {
  query: Loadable<InvoiceDetail>;
  /** It has the screen to itself, under a title bar with the supplier's name. */
  alone: boolean;
  onOpen(id: string): void;
  onFinished(): void;
}

export function InvoicePane({ query, alone, onOpen, onFinished }: Props) {
  const words = useInvoiceWords();
  const invoice = query.data;
  const stored = useStoredFile(invoice?.file_path);
  // Read ahead, so that the next one opens at once.
  useInvoice(invoice?.queue.next_id);

  if (!invoice) {
    return <NotLoadedBody query={query} />;
  }
  return (
    <>
      <Body>
        <InvoiceFacts invoice={invoice} withSupplier={!alone} onOpen={onOpen} />
        <FileViewer
          source={stored}
          label={words.name(invoice)}
          className={alone ? 'h-[460px]' : 'h-[640px]'}
          status={<ShareButton iconOnly variant="ghost" file={stored.data?.file} />}
        />
        <PreviousInvoices invoice={invoice} onOpen={onOpen} />
        <InvoiceTrail invoice={invoice} />
      </Body>
      <InvoiceActions invoice={invoice} onOpen={onOpen} onFinished={onFinished} />
    </>
  );
}
