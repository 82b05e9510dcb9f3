import type { Reading } from './reading';

/** 999.999.999,99 kr. Sums of many such amounts stay exact in a JavaScript number. */
export const MAX_ORE = 99_999_999_999;

const kroner = new Intl.NumberFormat('da-DK', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** `12.345,00`, for fields. */
export const formatKroner = (ore: number): string => kroner.format(ore / 100);

/** `12.345,00 kr.` in both languages, with a no-break space. */
export const formatAmount = (ore: number): string => `${formatKroner(ore)}\u00a0kr.`;

const DANISH = /^(\d+|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d{1,2}))?$/;
const ENGLISH = /^(\d+|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d{1,2}))?$/;
const EITHER = /^([1-9]\d{0,2}),(\d{3})$/;

/** Reads an amount as it is typed or pasted, in øre. */
export function readAmount(typed: string): Reading<number> {
  const text = typed
    .replace(/kroner|dkk|kr\.?/gi, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[,.][-–]+$/, '');
  if (/^[-−–]/.test(text)) return { problem: { code: 'amount_negative' } };

  const either = EITHER.exec(text);
  if (either) {
    const [, whole, rest] = either;
    const params = {
      large: formatAmount(Number(`${whole}${rest}`) * 100),
      small: formatAmount(Math.round(Number(`${whole}${rest}`) / 10)),
    };
    return { problem: { code: 'amount_ambiguous', params } };
  }

  const [, whole, fraction = ''] = DANISH.exec(text) ?? ENGLISH.exec(text) ?? [];
  if (whole === undefined) return { problem: { code: 'amount_unreadable' } };
  const value = Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return value > MAX_ORE
    ? { problem: { code: 'too_high', params: { max: formatAmount(MAX_ORE) } } }
    : { value };
}
