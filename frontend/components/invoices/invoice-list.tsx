import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceView, useInvoices } from '@/api/invoices';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input';
import { List } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { InvoiceRow } from './invoice-row';

interface Props {
  query: ReturnType<typeof useInvoices>;
  views: InvoiceView[];
  view: InvoiceView;
  onView(view: InvoiceView): void;
  search: string;
  onSearch(text: string): void;
  selectedId?: string;
  onSelect(id: string): void;
  /** Shown between the search and the rows. */
  children?: ReactNode;
}

export function InvoiceList(props: Props) {
  const { query, views, view, onView, search, onSearch, selectedId, onSelect, children } = props;
  const { t } = useTranslation(['invoices', 'common']);
  const options = views.map((value) => ({ value, label: t(`views.${value}`) }));
  return (
    <List
      query={query}
      header={
        <>
          <Segments label={t('common:sections.invoices')} options={options} value={view} onChange={onView} />
          <SearchBox label={t('search')} value={search} onChange={onSearch} />
          {children}
        </>
      }
      renderItem={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          selected={invoice.id === selectedId}
          onPress={() => onSelect(invoice.id)}
        />
      )}
      empty={
        search.trim() ? (
          <EmptyState icon="search" tone="neutral" title={t('common:nothingFound')}>
            <Button variant="outline" label={t('clearSearch')} onPress={() => onSearch('')} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={view === 'history' ? 'archive' : 'check'}
            tone={view === 'history' ? 'neutral' : 'good'}
            title={t(`empty.${view}`)}
            text={t(`emptyText.${view}`)}
          />
        )
      }
    />
  );
}
