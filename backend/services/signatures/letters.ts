import { formatMoment } from '@resident/contract/format';
import type { Locale } from '@resident/contract/locale';
import type { Context } from '../../core/context';
import { linkTo, notify } from '../../core/mail/queue';
import type { RequestRow } from './request-row';

interface Facts {
  title: string;
  /** Who did it. */
  name: string;
  deadline: string;
  reason?: string | null;
}

/** A subject, then the paragraphs that stand before the link. */
type Wording = (facts: Facts) => [string, ...(string | null | undefined)[]];

const withdrawn = (because: Record<Locale, (facts: Facts) => string>): Record<Locale, Wording> => ({
  en: (facts) => [
    `Withdrawn: ${facts.title}`,
    `“${facts.title}” is no longer open for signing. ${because.en(facts)}`,
  ],
  da: (facts) => [
    `Trukket tilbage: ${facts.title}`,
    `“${facts.title}” er ikke længere åbent for underskrift. ${because.da(facts)}`,
  ],
});

const LETTERS = {
  sent: {
    en: ({ title, name, deadline }) => [
      `Please sign: ${title}`,
      `${name} asks you to sign “${title}” by ${deadline}.`,
    ],
    da: ({ title, name, deadline }) => [
      `Til underskrift: ${title}`,
      `${name} beder dig om at underskrive “${title}” senest ${deadline}.`,
    ],
  },
  reminded: {
    en: ({ title, name, deadline }) => [
      `Reminder to sign: ${title}`,
      `${name} reminds you that “${title}” is waiting for your signature. Please sign by ${deadline}.`,
    ],
    da: ({ title, name, deadline }) => [
      `Husk at underskrive: ${title}`,
      `${name} minder dig om, at “${title}” venter på din underskrift. Fristen er ${deadline}.`,
    ],
  },
  completed: {
    en: ({ title }) => [
      `Signed by everyone: ${title}`,
      `Everyone has signed “${title}”. The receipt is ready.`,
    ],
    da: ({ title }) => [
      `Underskrevet af alle: ${title}`,
      `Alle har underskrevet “${title}”. Kvitteringen er klar.`,
    ],
  },
  declined: {
    en: ({ title, name, reason }) => [
      `Declined: ${title}`,
      `${name} declined to sign “${title}”, so it is no longer open for signing.`,
      reason && `Reason: ${reason}`,
    ],
    da: ({ title, name, reason }) => [
      `Afvist: ${title}`,
      `${name} har afvist at underskrive “${title}”, så det er ikke længere åbent for underskrift.`,
      reason && `Begrundelse: ${reason}`,
    ],
  },
  expired: {
    en: ({ title, deadline }) => [
      `Expired: ${title}`,
      `Not everyone had signed “${title}” by ${deadline}. The sender can send it again.`,
    ],
    da: ({ title, deadline }) => [
      `Fristen er udløbet: ${title}`,
      `Ikke alle nåede at underskrive “${title}” inden ${deadline}. Afsenderen kan sende det igen.`,
    ],
  },
  withdrawn: withdrawn({
    en: ({ name }) => `${name} withdrew the request.`,
    da: ({ name }) => `${name} har trukket anmodningen tilbage.`,
  }),
  superseded: withdrawn({
    en: ({ name }) => `${name} has sent a new request in its place.`,
    da: ({ name }) => `${name} har sendt en ny anmodning i stedet.`,
  }),
  signer_left: withdrawn({
    en: () => 'Someone who had yet to sign has left the property.',
    da: () => 'En af dem, der manglede at underskrive, er ikke længere tilknyttet ejendommen.',
  }),
  document_deleted: withdrawn({
    en: () => 'The document has been deleted.',
    da: () => 'Dokumentet er blevet slettet.',
  }),
} satisfies Record<string, Record<Locale, Wording>>;

const LINK_LEAD: Record<Locale, string> = { en: 'Open it here:', da: 'Åbn det her:' };

export async function tell(
  context: Context,
  request: RequestRow,
  userIds: string[],
  kind: keyof typeof LETTERS,
  facts: Pick<Facts, 'name' | 'reason'>,
): Promise<void> {
  const { id, property_id, title, expires_at } = request;
  const property = await context.db
    .selectFrom('properties')
    .select('name')
    .where('id', '=', property_id)
    .executeTakeFirstOrThrow();
  const letter = (locale: Locale) => {
    const wording: Wording = LETTERS[kind][locale];
    const [subject, ...paragraphs] = wording({ ...facts, title, deadline: formatMoment(expires_at, locale) });
    const link = `${LINK_LEAD[locale]}\n${linkTo(context, property_id, `sign/${id}`)}`;
    return { subject, text: [...paragraphs.filter(Boolean), link, property.name].join('\n\n') };
  };
  await notify(context, property_id, userIds, { da: letter('da'), en: letter('en') });
}
