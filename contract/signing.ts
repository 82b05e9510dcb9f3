import type { Locale } from './locale';

export const MAX_SIGNERS = 200;
export const DEFAULT_SIGNING_DAYS = 14;
export const MAX_SIGNING_DAYS = 365;

/** What a signer ticks. Each signature keeps its own copy, so a new wording leaves old records alone. */
export const CONSENT: Record<Locale, { label: string; statement: string }> = {
  en: {
    label: 'I sign',
    statement: 'I have read the document, and my typed name is my simple electronic signature.',
  },
  da: {
    label: 'Jeg underskriver',
    statement: 'Jeg har læst dokumentet, og mit indtastede navn er min simple elektroniske underskrift.',
  },
};

/** A SHA-256 in groups of eight, so that two can be compared by eye. */
export const groupHash = (sha256: string): string => sha256.replace(/(.{8})(?=.)/g, '$1 ');
