import { formatAmount } from '@resident/contract/money';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoice, useInvoices, type InvoiceView } from '@/api/invoices';
import { preparePdfPages } from '@/components/files/viewer/pdf-pages';
import { ExportDialog } from '@/components/invoices/export-dialog';
import { InvoiceList } from '@/components/invoices/invoice-list';
import { InvoicePane } from '@/components/invoices/invoice-pane';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { ACTION, Actions } from '@/components/ui/dialog';
import { ListDetail } from '@/components/ui/list-detail';
import { Screen } from '@/components/ui/screen';
import { useDebounced } from '@/hooks/use-debounced';
import { useProperty } from '@/lib/property';
import { useGo, useRoomForDetail, useSelection } from '@/navigation/use-go';

export function InvoicesScreen() {
  const { t } = useTranslation(['invoices', 'common']);
  const { can } = useProperty();
  const go = useGo();
  useEffect(() => preparePdfPages(), []);
  const roomy = useRoomForDetail();
  const { id, alone, select, clear } = useSelection();
  const views: InvoiceView[] = can('decide_invoices')
    ? ['for_me', 'pending', 'history']
    : ['pending', 'history'];
  const [chosen, setChosen] = useState<InvoiceView>('for_me');
  const view = views.includes(chosen) ? chosen : 'pending';
  const [search, setSearch] = useState('');
  const [exporting, setExporting] = useState(false);
  const invoices = useInvoices(view, useDebounced(search.trim()), !alone);
  const opened = useInvoice(id);
  const detail = id && (
    <InvoicePane key={id} query={opened} alone={alone} onOpen={select} onFinished={clear} />
  );

  if (alone) {
    const { position, count: total } = opened.data?.queue ?? {};
    return (
      <Screen
        title={opened.data?.supplier ?? t('kinds.invoice')}
        subtitle={position ? t('queuePlace', { position, total }) : undefined}
      >
        {detail}
      </Screen>
    );
  }

  function open(next: string): void {
    select(next);
    // Beside the fresh invoice, its row must not show an older count of approvals.
    if (roomy && view !== 'history') void invoices.refetch();
  }

  const totals = invoices.first?.totals;
  const tool = { small: true, variant: 'outline', className: roomy ? undefined : ACTION } as const;
  const tools = (
    <>
      <Button {...tool} icon="users" label={t('governance')} onPress={() => go.to('Governance')} />
      <Button {...tool} icon="download" label={t('export')} onPress={() => setExporting(true)} />
    </>
  );
  const enter = can('enter_invoices') && (
    <Button writes small={roomy} icon="plus" label={t('enter')} onPress={() => go.to('NewInvoice')} />
  );

  return (
    <Screen
      title={t('common:sections.invoices')}
      subtitle={
        totals?.count
          ? t(`totals.${view}`, { count: totals.count, amount: formatAmount(totals.amount_ore) })
          : undefined
      }
      actions={
        roomy && (
          <>
            {tools}
            {enter}
          </>
        )
      }
    >
      <ListDetail
        list={
          <InvoiceList
            query={invoices}
            views={views}
            view={view}
            onView={setChosen}
            search={search}
            onSearch={setSearch}
            selectedId={id}
            onSelect={open}
          >
            {!roomy && view === 'history' && <Actions>{tools}</Actions>}
          </InvoiceList>
        }
        detail={detail}
        hint={{ icon: 'file-text', text: t('chooseOne') }}
      />
      {!roomy && enter && <ActionBar>{enter}</ActionBar>}
      {exporting && <ExportDialog onClose={() => setExporting(false)} />}
    </Screen>
  );
}
