/** A year's record for the auditor, as Danish Excel reads it: BOM, semicolons and decimal commas. */
import { Readable } from 'node:stream';
import { signedOre, type TrailStep } from '@resident/contract/invoices';
import type { InvoiceYear } from '@resident/contract/schemas';
import { dateOf, timeOf } from '@resident/contract/time';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { Download } from '../../core/http/route';
import { comes, INVOICE, invoicesOf, type Place } from './queries';
import { readTrails } from './trail';

const BATCH = 250;

type Trail = Awaited<ReturnType<typeof readTrails>>;

const WORDS = {
  da: {
    file: 'Fakturaer',
    header:
      'Leverandør;Nummer;Type;Beløb;Valuta;Forfaldsdato;Status;Krævede godkendelser;Oprettet af;Oprettet;' +
      'Godkendt af;Afvist af;Trukket tilbage af;Afsluttet;Begrundelse;Filens SHA-256;Id',
    invoice: 'Faktura',
    credit_note: 'Kreditnota',
    pending: 'Afventer',
    approved: 'Godkendt',
    rejected: 'Afvist',
    withdrawn: 'Trukket tilbage',
  },
  en: {
    file: 'Invoices',
    header:
      'Supplier;Number;Kind;Amount;Currency;Due date;Status;Approvals required;Entered by;Entered;' +
      'Approved by;Rejected by;Withdrawn by;Closed;Reason;SHA-256 of file;Id',
    invoice: 'Invoice',
    credit_note: 'Credit note',
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
};

/** Only amounts are passed as numbers, which keeps a credit note's minus from being escaped as a formula. */
const CSV: Options = {
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { number: (ore) => (ore / 100).toFixed(2).replace('.', ',') },
};

const stamp = (instant: string): string => `${dateOf(instant)} ${timeOf(instant)}`;

/** Excel would drop the zeros of `0042`, round a long number and make a date of `2027-01`. */
const keptAsText = (number: string): string =>
  /^\d[\d\s.,:/e-]*$/i.test(number) && !/^[1-9]\d{0,10}$/.test(number) ? `'${number}` : number;

async function* linesOf(call: MemberCall, year: number): AsyncGenerator<string> {
  const words = WORDS[call.locale];
  yield `\ufeff${words.header}\r\n`;

  let after: Place | undefined = { due_date: `${year}-01-01`, entry_order: 0 };
  while (after) {
    const invoices = await batchOf(call, year, after);
    const trails = new Map(invoices.map(({ id }): [string, Trail] => [id, []]));
    for (const entry of await readTrails(call, [...trails.keys()])) trails.get(entry.invoice_id)?.push(entry);
    const rows = invoices.map((invoice) => {
      const trail = trails.get(invoice.id) ?? [];
      const who = (wanted: TrailStep) =>
        trail
          .filter(({ step }) => step === wanted)
          .map((entry) => `${entry.actor_name} (${stamp(entry.created_at)})`)
          .join(', ');
      return [
        invoice.supplier,
        keptAsText(invoice.invoice_number ?? ''),
        words[invoice.kind],
        signedOre(invoice),
        invoice.currency,
        invoice.due_date,
        words[invoice.status],
        String(invoice.approvals_required),
        trail[0]?.actor_name,
        stamp(invoice.created_at),
        who('approval'),
        who('rejected'),
        who('withdrawn'),
        invoice.closed_at && stamp(invoice.closed_at),
        trail.flatMap(({ actor_name, reason }) => (reason ? `${actor_name}: ${reason}` : [])).join('\n'),
        invoice.sha256,
        invoice.id,
      ];
    });
    yield stringify(rows, CSV);
    after = invoices[BATCH - 1];
  }
}

const batchOf = (call: MemberCall, year: number, after: Place) =>
  invoicesOf(call)
    .select([...INVOICE, 'entry_order', 'sha256'])
    .where(comes('>', after))
    .where('due_date', '<=', `${year}-12-31`)
    .orderBy('due_date')
    .orderBy('entry_order')
    .limit(sql.lit(BATCH))
    .execute();

export const exportInvoices = (call: MemberCall, year: number): Download =>
  new Download({
    name: `${WORDS[call.locale].file} ${year} – ${call.property.name}.csv`,
    type: 'text/csv; charset=utf-8',
    body: Readable.from(linesOf(call, year)),
  });

/** The years in which invoices fall due, latest first. */
export const listInvoiceYears = ({ db, property }: MemberCall): Promise<InvoiceYear[]> =>
  db
    .selectFrom('invoice_totals')
    .select((eb) => ['year', eb.fn.sum<number>('count').as('count')])
    .where('property_id', '=', property.id)
    .groupBy('year')
    .orderBy('year', 'desc')
    .execute();
