import { PDFDocument } from '@cantoo/pdf-lib';
import { formatMoment } from '@resident/contract/format';
import type { Locale } from '@resident/contract/locale';
import type { Signature, SignatureRequestDetail } from '@resident/contract/schemas';
import { saveAroundOriginal } from './attach-original';
import { Sheet, type Part } from './sheet';
import { WORDING } from './wording';

export interface Receipt {
  request: SignatureRequestDetail;
  propertyName: string;
  locale: Locale;
  /** Left out when the original cannot be attached. */
  originalSize?: number;
}

/** UTC as well, since Danish time repeats an hour each autumn. */
const exactly = (instant: string | null | undefined, locale: Locale) =>
  instant && `${formatMoment(instant, locale)} (${instant.slice(0, 19).replace('T', ' ')} UTC)`;

const fact = (label: string, text: string | null | undefined): Part[] => (text ? [{ label, text }] : []);

const shown = (name: string | null, locale: Locale): string =>
  name === null ? WORDING[locale].former : name || WORDING[locale].unnamed;

function summary({ request, propertyName, locale, originalSize }: Receipt): Part[] {
  const words = WORDING[locale];
  const completed = request.status === 'completed';
  const tally = words.tally(request.signed_count, request.signer_count);
  return [
    { text: words.receipt.toUpperCase(), style: 'kicker' },
    { gap: 2 },
    { text: request.title, style: 'title' },
    { text: `${completed ? words.completed : words.declined} · ${tally}`, style: completed ? 'good' : 'bad' },
    { gap: 12 },
    ...fact(words.property, propertyName),
    ...fact(words.sentBy, shown(request.sender_name, locale)),
    ...fact(words.sent, exactly(request.created_at, locale)),
    ...fact(words.closed, exactly(request.closed_at, locale)),
    { label: 'SHA-256', text: request.sha256, style: 'code' },
    ...fact(words.original, originalSize ? words.attached : words.notAttached),
    { gap: 18 },
    { text: words.signers, style: 'heading' },
  ];
}

function signer({ request, locale }: Receipt, signature: Signature, index: number): Part[] {
  const words = WORDING[locale];
  const opened = request.events.find(
    ({ kind, actor_id }) => kind === 'opened' && actor_id === signature.signer_id,
  );
  const answer: Part[] = [
    ...fact(words.typedName, signature.typed_name),
    ...fact(words.email, signature.email),
    ...fact(words.identified, words.byCode),
    ...fact(words.opened, exactly(opened?.created_at, locale)),
    ...fact(words.signed, exactly(signature.signed_at, locale)),
    ...fact(words.refused, exactly(signature.declined_at, locale)),
    ...fact(words.reason, signature.reason),
    ...fact(words.consent, signature.consent && `“${signature.consent}”`),
  ];
  return [
    'rule',
    {
      text: `${index + 1}. ${shown(signature.name, locale)}`,
      style: signature.status === 'declined' ? 'bad' : 'name',
    },
    { gap: 2 },
    ...(signature.status === 'pending' ? [{ text: words.unanswered, style: 'quiet' } as const] : answer),
  ];
}

export async function drawReceipt(receipt: Receipt) {
  const { request, locale, originalSize } = receipt;
  const words = WORDING[locale];
  const title = `${words.receipt} – ${request.title}`;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setLanguage(locale);

  const sheet = await Sheet.start(pdf);
  sheet.add(summary(receipt));
  request.signatures.forEach((signature, index) => sheet.add(signer(receipt, signature, index)));
  sheet.add([
    'rule',
    { gap: 10 },
    { text: words.about, style: 'heading' },
    ...words.notes.flatMap((text): Part[] => [{ gap: 4 }, { text, style: 'quiet' }]),
  ]);
  sheet.addFooters((page, pages) => words.footer(request.id, page, pages));

  if (originalSize) return { title, ...(await saveAroundOriginal(pdf, originalSize)) };
  return { title, head: await pdf.save(), tail: new Uint8Array() };
}
