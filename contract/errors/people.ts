import type { Entry } from './entry';

export const peopleErrors = {
  server_unknown: {
    en: 'No building answers at that address. Check it against the link in your invitation, and check your connection.',
    da: 'Ingen ejendom svarer på den adresse. Sammenlign med linket i din invitation, og tjek din internetforbindelse.',
  },
  code_unreadable: { en: 'The code has 8 digits.', da: 'Koden er på 8 cifre.' },
  wrong_code: {
    status: 401,
    en: 'The code is wrong or has expired. Check it, or ask for a new one.',
    da: 'Koden er forkert eller udløbet. Tjek den, eller bed om en ny.',
  },
  phone_unreadable: {
    en: 'Enter a phone number, such as 20 12 34 56.',
    da: 'Skriv et telefonnummer, fx 20 12 34 56.',
  },
  no_board_in_rental: {
    en: 'A rental property has no board.',
    da: 'En udlejningsejendom har ingen bestyrelse.',
  },
  last_administrator: {
    status: 409,
    en: 'A property needs an administrator. Make someone else administrator first.',
    da: 'Ejendommen skal have en administrator. Gør først en anden til administrator.',
  },
  household_choice: {
    status: 409,
    en: 'Someone lives in this unit. Choose whether the new member joins the household or takes over.',
    da: 'Der bor allerede nogen i boligen. Vælg, om den nye flytter ind hos dem eller overtager boligen.',
  },
  already_member: {
    status: 409,
    en: 'That address already has this role and unit.',
    da: 'Personen har allerede den rolle og bolig.',
  },
  already_joined: {
    status: 409,
    en: 'This invitation has already been accepted.',
    da: 'Invitationen er allerede accepteret.',
  },
  unit_exists: { status: 409, en: 'That unit already exists.', da: 'Den bolig findes allerede.' },
  unit_in_use: {
    status: 409,
    en: 'This unit has members, bookings or documents, so it can only be renamed.',
    da: 'Boligen har beboere, bookinger eller dokumenter, så den kan kun omdøbes.',
  },
} satisfies Record<string, Entry>;
