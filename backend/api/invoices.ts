import {
  duplicateInvoice,
  governance,
  invoiceDetail,
  invoiceExportQuery,
  invoiceLikeness,
  invoiceList,
  invoiceQuery,
  invoiceSearch,
  invoiceSupplier,
  invoiceWithdrawal,
  invoiceYear,
  listOf,
  newInvoice,
  newInvoiceDecision,
  pageQuery,
} from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { wholeList } from '../core/paging';
import { decideInvoice } from '../services/invoices/decide-invoice';
import { enterInvoice } from '../services/invoices/enter-invoice';
import { exportInvoices, listInvoiceYears } from '../services/invoices/export-invoices';
import { findDuplicates } from '../services/invoices/find-duplicates';
import { listInvoices } from '../services/invoices/list-invoices';
import { readGovernance } from '../services/invoices/read-governance';
import { readInvoice } from '../services/invoices/read-invoice';
import { suggestSuppliers } from '../services/invoices/suppliers';
import { withdrawInvoice } from '../services/invoices/withdraw-invoice';

export const invoiceRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/invoices',
    summary: 'List invoices by due date, with totals',
    can: 'view_invoices',
    in: 'properties',
    query: invoiceQuery,
    response: invoiceList,
    handle: (call, { query }) => listInvoices(call, query),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/invoices',
    summary: 'Enter an invoice or a credit note',
    can: 'enter_invoices',
    in: 'properties',
    body: newInvoice,
    status: 201,
    response: invoiceDetail,
    handle: (call, { body }) => enterInvoice(call, body),
  }),
  memberRoute({
    method: 'GET',
    url: '/invoices/:id',
    summary: 'Read an invoice with its decisions and trail',
    can: 'view_invoices',
    in: 'invoices',
    response: invoiceDetail,
    handle: (call, { id }) => readInvoice(call, id),
  }),
  memberRoute({
    method: 'POST',
    url: '/invoices/:id/decisions',
    summary: 'Approve or reject an invoice',
    can: 'decide_invoices',
    in: 'invoices',
    body: newInvoiceDecision,
    status: 201,
    response: invoiceDetail,
    handle: (call, { id, body }) => decideInvoice(call, id, body),
  }),
  memberRoute({
    method: 'POST',
    url: '/invoices/:id/withdraw',
    summary: 'Withdraw a pending invoice',
    can: 'enter_invoices',
    in: 'invoices',
    body: invoiceWithdrawal,
    response: invoiceDetail,
    handle: (call, { id, body }) => withdrawInvoice(call, id, body.reason),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/invoice-suppliers',
    summary: 'Suggest suppliers from earlier invoices',
    can: 'enter_invoices',
    in: 'properties',
    query: invoiceSearch,
    response: listOf(invoiceSupplier),
    handle: async (call, { query }) => wholeList(await suggestSuppliers(call, query.q)),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/invoice-duplicates',
    summary: 'Find what an invoice would duplicate, before entering it',
    can: 'enter_invoices',
    in: 'properties',
    query: invoiceLikeness,
    response: listOf(duplicateInvoice),
    handle: async (call, { query }) => wholeList(await findDuplicates(call, query)),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/invoice-years',
    summary: 'List the years that have invoices',
    can: 'view_invoices',
    in: 'properties',
    response: listOf(invoiceYear),
    handle: async (call) => wholeList(await listInvoiceYears(call)),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/invoices.csv',
    summary: 'Export the invoices due in a year',
    can: 'view_invoices',
    in: 'properties',
    query: invoiceExportQuery,
    produces: 'text/csv',
    handle: async (call, { query }) => exportInvoices(call, query.year),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/governance-changes',
    summary: 'List changes to the board and to the number of approvals',
    can: 'view_invoices',
    in: 'properties',
    query: pageQuery,
    response: governance,
    handle: (call, { query }) => readGovernance(call, query.cursor),
  }),
];
