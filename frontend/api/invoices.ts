import type {
  DuplicateInvoice,
  Governance,
  GovernanceChange,
  InvoiceDetail,
  InvoiceLikeness,
  InvoiceList,
  InvoiceSupplier,
  InvoiceWithdrawal,
  InvoiceYear,
  List,
  ListedInvoice,
  NewInvoice,
  NewInvoiceDecision,
} from '@resident/contract/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useProperty } from '@/lib/property';
import { keyOf, usePages, useRead } from './use-read';
import { useWrite } from './use-write';

export type InvoiceView = 'for_me' | 'pending' | 'history';

const pathOf = (id: string | null | undefined): string => `/invoices/${encodeURIComponent(id ?? '')}`;

export const useInvoices = (status: InvoiceView, q: string, enabled: boolean) =>
  usePages<ListedInvoice, InvoiceList>(`${useProperty().path}/invoices`, {
    params: { status, q: q || undefined },
    search: q !== '',
    enabled,
  });

export const useInvoice = (id: string | null | undefined) =>
  useRead<InvoiceDetail>(pathOf(id), { enabled: Boolean(id) });

export const useSuppliers = (q: string) =>
  useRead<List<InvoiceSupplier>>(`${useProperty().path}/invoice-suppliers`, { params: { q }, search: true });

export const useDuplicates = (like: InvoiceLikeness) =>
  useRead<List<DuplicateInvoice>>(`${useProperty().path}/invoice-duplicates`, { params: like, search: true });

export const useInvoiceYears = () => useRead<List<InvoiceYear>>(`${useProperty().path}/invoice-years`);

export const useGovernance = () =>
  usePages<GovernanceChange, Governance>(`${useProperty().path}/governance-changes`);

/** Each write answers with the invoice, which is shown at once. */
function useInvoiceWrite<Input>(path: string) {
  const queries = useQueryClient();
  const { id } = useProperty();
  return useWrite(async (input: Input, send) => {
    const invoice = await send<InvoiceDetail>('POST', path, input);
    queries.setQueryData(keyOf(id, pathOf(invoice.id)), invoice);
    return invoice;
  });
}

export const useEnterInvoice = () => useInvoiceWrite<NewInvoice>(`${useProperty().path}/invoices`);
export const useDecide = (id: string) => useInvoiceWrite<NewInvoiceDecision>(`${pathOf(id)}/decisions`);
export const useWithdraw = (id: string) => useInvoiceWrite<InvoiceWithdrawal>(`${pathOf(id)}/withdraw`);
