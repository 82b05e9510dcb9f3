import { fileOf, on, onProperty } from './scene';

const INVOICE = { supplier: 'Hansen VVS ApS', amount_ore: 450_000, due_date: '2027-01-20' };
const YEAR = { year: 2026, lines: [{ category: 'Boligafgift', kind: 'income', amount_ore: 100 }] };

const invoice = async ({ house, attachment }) =>
  house.administrator.ok.post(`${house.path}/invoices`, {
    ...INVOICE,
    file_path: await attachment(house.administrator),
  });

const accounts = async ({ house, attachment }) =>
  house.administrator.ok.put('/accounts', {
    ...YEAR,
    property_id: house.id,
    report_path: await attachment(house.administrator),
  });

export const moneySamples = {
  'GET /properties/:id/invoices': onProperty(),
  'POST /properties/:id/invoices': async ({ house, upload }, caller) => ({
    id: house.id,
    body: { ...INVOICE, file_path: await upload(caller) },
  }),
  'GET /invoices/:id': on(invoice),
  'POST /invoices/:id/decisions': on(invoice, { body: { decision: 'approve' } }),
  'POST /invoices/:id/withdraw': on(invoice, { body: { reason: 'Wrong amount' } }),
  'GET /properties/:id/invoice-suppliers': onProperty({ query: { q: 'han' } }),
  'GET /properties/:id/invoice-duplicates': onProperty({
    query: { supplier: 'Hansen', invoice_number: '1' },
  }),
  'GET /properties/:id/invoice-years': onProperty(),
  'GET /properties/:id/invoices.csv': onProperty({ query: { year: 2027 } }),
  'GET /properties/:id/governance-changes': onProperty(),
  'GET /files/:path (an invoice)': fileOf(invoice),

  'GET /accounts': ({ house }) => ({ query: { property_id: house.id, year: YEAR.year } }),
  'PUT /accounts': ({ house }) => ({ body: { ...YEAR, property_id: house.id } }),
  'GET /files/:path (an annual report)': fileOf(accounts, (year) => year.report_path),
};
