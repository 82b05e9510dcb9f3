import type { DuplicateInvoice, Invoice } from '@resident/contract/schemas';
import { dateOf, daysBetween } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { useWords } from '@/hooks/use-words';

const daysLeft = ({ due_date }: Invoice): number => daysBetween(dateOf(Date.now()), due_date);

export const isOverdue = (invoice: Invoice): boolean => invoice.status === 'pending' && daysLeft(invoice) < 0;

export function useInvoiceWords() {
  const { t } = useTranslation('invoices');
  const words = useWords();

  return {
    /** `Invoice no. 1234` */
    name({ kind, invoice_number: number }: Invoice): string {
      return number ? t('numbered', { kind: t(`kinds.${kind}`), number }) : t(`kinds.${kind}`);
    },
    due: (invoice: Invoice): string => t('due', { day: words.day(invoice.due_date) }),
    /** With the days to go, while that still matters. */
    dueInFull(invoice: Invoice): string {
      const left = daysLeft(invoice);
      const values = { day: words.day(invoice.due_date), days: Math.abs(left) };
      if (invoice.status !== 'pending' || values.days < 2) return t('due', values);
      return t(left > 0 ? 'dueIn' : 'dueSince', values);
    },
    likeness({ match, status, closed_at, created_at }: DuplicateInvoice): string {
      const state = t(`states.${status}`, { day: words.day(dateOf(closed_at ?? created_at)) });
      return t(`matches.${match}`, { state });
    },
  };
}
