import type { Entry } from './entry';

export const signatureErrors = {
  doc_changed: { status: 409, en: 'Document changed; reload.', da: 'Dokumentet er ændret. Genindlæs det.' },
  request_closed: {
    status: 409,
    en: 'This document is no longer open for signing.',
    da: 'Dokumentet kan ikke længere underskrives.',
  },
  /** Invoices answer with this one too. */
  already_decided: {
    status: 409,
    en: 'You have already given your answer.',
    da: 'Du har allerede taget stilling.',
  },
  already_reminded: {
    status: 409,
    en: 'A reminder has been sent within the last day. Try again tomorrow.',
    da: 'Der er sendt en påmindelse inden for det seneste døgn. Prøv igen i morgen.',
  },
  no_receipt: {
    status: 409,
    en: 'There is a receipt once everyone has signed, or someone has declined.',
    da: 'Kvitteringen er klar, når alle har underskrevet, eller nogen har afvist.',
  },
  document_signed: {
    status: 409,
    en: 'This document has been signed, so it cannot be deleted.',
    da: 'Dokumentet er underskrevet og kan derfor ikke slettes.',
  },
  full_name_required: { en: 'Type your full name.', da: 'Skriv dit fulde navn.' },
  consent_required: {
    en: 'Tick “I sign” first.',
    da: 'Sæt først flueben ved “Jeg underskriver”.',
  },
  signers_required: { en: 'Choose at least one signer.', da: 'Vælg mindst én underskriver.' },
  signer_not_allowed: {
    en: 'Everyone who is to sign must be a member who may see the document.',
    da: 'Alle, der skal underskrive, skal være tilknyttet ejendommen og have adgang til dokumentet.',
  },
  expiry_out_of_range: {
    en: 'Choose a deadline in the future, at most {days} days from now.',
    da: 'Vælg en frist i fremtiden, højst {days} dage frem.',
  },
  only_pdf_is_signed: {
    en: 'Only a PDF can be signed, and this document is a picture.',
    da: 'Kun PDF-filer kan underskrives, og dette dokument er et billede.',
  },
  pdf_locked: {
    en: 'This PDF needs a password to open. Replace it with a copy that has none.',
    da: 'PDF-filen kræver en adgangskode. Udskift den med en kopi uden adgangskode.',
  },
  pdf_unreadable: {
    en: 'This PDF cannot be read. Save it as a PDF again and replace the file.',
    da: 'PDF-filen kan ikke læses. Gem den som PDF igen, og udskift filen.',
  },
} satisfies Record<string, Entry>;
