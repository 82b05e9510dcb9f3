import type { Entry } from './entry';

export const commonErrors = {
  invalid: { status: 400, en: 'Check what you entered.', da: 'Kontrollér det, du har skrevet.' },
  unauthenticated: { status: 401, en: 'Please sign in again.', da: 'Log ind igen.' },
  forbidden: { status: 403, en: 'You do not have access to this.', da: 'Du har ikke adgang til dette.' },
  membership_removed: {
    status: 403,
    en: 'You are no longer a member of this property.',
    da: 'Du er ikke længere tilknyttet denne ejendom.',
  },
  not_found: {
    status: 404,
    en: 'This does not exist, or has been removed.',
    da: 'Det findes ikke eller er blevet fjernet.',
  },
  key_reused: {
    status: 409,
    en: 'This submission has already been used for something else.',
    da: 'Denne indsendelse er allerede brugt til noget andet.',
  },
  too_large: {
    status: 413,
    en: 'That is too large. The limit is {limit}.',
    da: 'Det er for stort. Grænsen er {limit}.',
  },
  unsupported_type: {
    status: 415,
    en: 'Only PDF, JPEG and PNG files can be used.',
    da: 'Du kan kun bruge PDF-, JPEG- og PNG-filer.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Wait a while and try again.',
    da: 'For mange forsøg. Vent lidt, og prøv igen.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on the server. Try again in a moment.',
    da: 'Noget gik galt på serveren. Prøv igen om lidt.',
  },
  unreachable: {
    status: 503,
    en: 'The server cannot be reached. Check your connection and try again.',
    da: 'Der er ingen forbindelse til serveren. Tjek din internetforbindelse, og prøv igen.',
  },
  timeout: {
    status: 504,
    en: 'The server took too long to answer. Try again.',
    da: 'Serveren var for længe om at svare. Prøv igen.',
  },
  mail_unavailable: {
    status: 503,
    en: 'The e-mail could not be sent just now. Try again in a few minutes.',
    da: 'E-mailen kunne ikke sendes lige nu. Prøv igen om et par minutter.',
  },
  database_unavailable: {
    status: 503,
    en: 'The server cannot reach its database. Try again in a moment.',
    da: 'Serveren har ikke forbindelse til databasen. Prøv igen om lidt.',
  },
  disk_full: {
    status: 507,
    en: 'The server has run out of disk space, so nothing was saved. Tell your administrator.',
    da: 'Serveren er løbet tør for plads, så intet blev gemt. Sig det til jeres administrator.',
  },
} satisfies Record<string, Entry>;
