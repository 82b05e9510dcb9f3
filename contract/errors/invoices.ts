import type { Entry } from './entry';

export const invoiceErrors = {
  reason_required: { en: 'Give a reason.', da: 'Skriv en begrundelse.' },
  amount_zero: { en: 'The amount must be more than zero.', da: 'Beløbet skal være større end nul.' },
  invoice_file_in_use: {
    en: 'This file already belongs to a pending or approved invoice. Choose another file.',
    da: 'Filen hører allerede til en ventende eller godkendt faktura. Vælg en anden fil.',
  },
  invoice_closed: {
    status: 409,
    en: 'This invoice has already been approved, rejected or withdrawn.',
    da: 'Fakturaen er allerede godkendt, afvist eller trukket tilbage.',
  },
  own_invoice: {
    status: 409,
    en: 'You entered this invoice, so other board members must decide on it.',
    da: 'Du har selv oprettet fakturaen, så andre i bestyrelsen skal tage stilling til den.',
  },
} satisfies Record<string, Entry>;
