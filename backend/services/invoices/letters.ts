import { formatDate } from '@resident/contract/format';
import { formatBilled, type InvoiceStatus } from '@resident/contract/invoices';
import type { Locale } from '@resident/contract/locale';
import type { Invoice, InvoiceDetail } from '@resident/contract/schemas';
import type { Letters } from '../../core/mail/queue';
import type { InvoiceNotice } from '../../core/tables/invoices';

const MOST_LISTED = 20;

type Facts = Pick<Invoice, 'supplier' | 'invoice_number' | 'kind' | 'amount_ore' | 'due_date'>;

const WORDS = {
  da: {
    invoice: 'faktura',
    credit_note: 'kreditnota',
    due: 'forfalder',
    waiting: (n: number) => `${n} ${n === 1 ? 'faktura' : 'fakturaer'} venter på din godkendelse`,
    reminder: (n: number) => `Påmindelse: ${n} ${n === 1 ? 'faktura' : 'fakturaer'} forfalder snart`,
    more: (n: number) => `og ${n} mere`,
    decide: 'Godkend eller afvis her:',
    approved: 'Godkendt',
    rejected: 'Afvist',
    withdrawn: 'Trukket tilbage',
    by: 'af',
    reason: 'Begrundelse:',
    open: 'Se fakturaen her:',
  },
  en: {
    invoice: 'invoice',
    credit_note: 'credit note',
    due: 'due',
    waiting: (n: number) => `${n} ${n === 1 ? 'invoice is' : 'invoices are'} waiting for your approval`,
    reminder: (n: number) => `Reminder: ${n} ${n === 1 ? 'invoice is' : 'invoices are'} due soon`,
    more: (n: number) => `and ${n} more`,
    decide: 'Approve or reject here:',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
    by: 'by',
    reason: 'Reason:',
    open: 'See the invoice here:',
  },
};

function lineOf(invoice: Facts, locale: Locale): string {
  const words = WORDS[locale];
  const title = `${words[invoice.kind]} ${invoice.invoice_number ?? ''}`.trim();
  const due = `${words.due} ${formatDate(invoice.due_date, locale)}`;
  return `${invoice.supplier}, ${title}: ${formatBilled(invoice)}, ${due}`;
}

export function waitingLetters(kind: InvoiceNotice, invoices: Facts[], place: string, link: string): Letters {
  const write = (locale: Locale) => {
    const words = WORDS[locale];
    const lines = invoices.slice(0, MOST_LISTED).map((invoice) => `- ${lineOf(invoice, locale)}`);
    if (invoices.length > MOST_LISTED) lines.push(words.more(invoices.length - MOST_LISTED));
    const heading = words[kind](invoices.length);
    return {
      subject: `${heading} – ${place}`,
      text: `${heading}:\n\n${lines.join('\n')}\n\n${words.decide}\n${link}`,
    };
  };
  return { da: write('da'), en: write('en') };
}

export function outcomeLetters(
  outcome: Exclude<InvoiceStatus, 'pending'>,
  invoice: InvoiceDetail,
  place: string,
  link: string,
): Letters {
  const steps = invoice.trail.filter(({ step }) => step === (outcome === 'approved' ? 'approval' : outcome));
  const write = (locale: Locale) => {
    const words = WORDS[locale];
    const who = steps.map(
      ({ actor_name, reason }) =>
        `${words[outcome]} ${words.by} ${actor_name}${reason ? `\n${words.reason} ${reason}` : ''}`,
    );
    return {
      subject: `${words[outcome]}: ${invoice.supplier}, ${formatBilled(invoice)} – ${place}`,
      text: `${lineOf(invoice, locale)}\n\n${who.join('\n')}\n\n${words.open}\n${link}`,
    };
  };
  return { da: write('da'), en: write('en') };
}
