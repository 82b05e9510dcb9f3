export const en = {
  property: 'The property',
  administration: 'Administration',
  you: 'You',
  profile: 'Profile',
  name: 'Full name',
  phone: 'Phone (optional)',
  phoneHint: 'The administrator sees it. Residents see the numbers of staff.',
  notifications: 'Send me notices by e-mail',
  notificationsHint: 'Such as a cancelled booking or a document to sign. Sign-in codes always come.',
  signOutTitle: 'Sign out?',
  signOutText: 'Saved lists and documents are removed from this device.',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteText:
    'Your name, e-mail and phone are erased, you leave every property, and your future bookings are cancelled. What you wrote stays, shown as “Former resident”. This cannot be undone.',
  deleteKeeps:
    'Signatures and invoice decisions keep the name they were made under, as the association’s record.',
};

export const da: typeof en = {
  property: 'Ejendommen',
  administration: 'Administration',
  you: 'Din konto',
  profile: 'Profil',
  name: 'Fulde navn',
  phone: 'Telefon (valgfrit)',
  phoneHint: 'Administratoren kan se nummeret. Beboerne kan se personalets numre.',
  notifications: 'Send mig beskeder på e-mail',
  notificationsHint:
    'Fx om en aflyst booking eller et dokument til underskrift. Koder til at logge ind får du altid.',
  signOutTitle: 'Vil du logge ud?',
  signOutText: 'Gemte lister og dokumenter fjernes fra denne enhed.',
  deleteAccount: 'Slet konto',
  deleteTitle: 'Vil du slette din konto?',
  deleteText:
    'Dit navn, din e-mail og dit telefonnummer slettes, du forlader alle ejendomme, og dine kommende bookinger aflyses. Det, du har skrevet, bliver stående som “Tidligere beboer”. Det kan ikke fortrydes.',
  deleteKeeps:
    'Dit navn bliver stående på det, du har underskrevet, godkendt eller afvist, fordi det er foreningens dokumentation.',
};
