import type { Entry } from './entry';

export const fieldErrors = {
  required: { en: 'Fill in this field.', da: 'Udfyld dette felt.' },
  malformed: { en: 'This value cannot be used.', da: 'Denne værdi kan ikke bruges.' },
  choose: { en: 'Choose one of the options.', da: 'Vælg en af mulighederne.' },
  whole_number: { en: 'Enter a whole number.', da: 'Skriv et helt tal.' },
  too_long: { en: 'Use at most {max} characters.', da: 'Brug højst {max} tegn.' },
  too_low: { en: 'Must be at least {min}.', da: 'Skal være mindst {min}.' },
  too_high: { en: 'Must be at most {max}.', da: 'Må højst være {max}.' },
  too_few: { en: 'Add at least {min}.', da: 'Tilføj mindst {min}.' },
  too_many: { en: 'There is room for at most {max}.', da: 'Der er højst plads til {max}.' },
  end_before_start: {
    en: 'The end must be after the start.',
    da: 'Sluttidspunktet skal ligge efter starttidspunktet.',
  },
  email_unreadable: {
    en: 'Enter an e-mail address, such as name@example.dk.',
    da: 'Skriv en e-mailadresse, fx navn@eksempel.dk.',
  },
  no_such_date: { en: 'That month does not have so many days.', da: 'Så mange dage har den måned ikke.' },
  date_unreadable: {
    en: 'Enter day, month and year, such as 20-01-2027.',
    da: 'Skriv dag, måned og år, fx 20-01-2027.',
  },
  date_needs_year: { en: 'Add the year.', da: 'Tilføj årstallet.' },
  time_unreadable: { en: 'Enter a time, such as 14:30.', da: 'Skriv et klokkeslæt, fx 14.30.' },
  amount_unreadable: { en: 'Enter an amount, such as 4.500,00.', da: 'Skriv et beløb, fx 4.500,00.' },
  amount_negative: { en: 'Enter the amount without a minus sign.', da: 'Skriv beløbet uden minus.' },
  amount_ambiguous: {
    en: 'Do you mean {large} or {small}? Type it one of those ways.',
    da: 'Mener du {large} eller {small}? Skriv det på en af de to måder.',
  },
  file_unavailable: { en: 'Choose the file again.', da: 'Vælg filen igen.' },
  file_not_pdf: { en: 'Choose a PDF file.', da: 'Vælg en PDF-fil.' },
  file_not_image: { en: 'Choose a JPEG or PNG picture.', da: 'Vælg et JPEG- eller PNG-billede.' },
} satisfies Record<string, Entry>;
