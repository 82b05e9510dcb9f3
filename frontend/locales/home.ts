export const en = {
  waiting: 'Waiting for you',
  toSign_one: 'Document to sign',
  toSign_other: 'Documents to sign',
  pendingInvoices_one: 'Pending invoice',
  pendingInvoices_other: 'Pending invoices',
  forYou: '{{count}} for you',
  comingUp: 'Coming up',
  noticeBoard: 'Notice board',
  getStarted: 'Get started',
  steps: { units: 'Add the units', members: 'Invite the residents', resources: 'Add something to book' },
  stepDetails: {
    units: 'Paste or type the list of flats',
    members: 'Each gets an e-mail with a link',
    resources: 'A washing machine or the party room',
  },
};

export const da: typeof en = {
  waiting: 'Venter på dig',
  toSign_one: 'Dokument til underskrift',
  toSign_other: 'Dokumenter til underskrift',
  pendingInvoices_one: 'Faktura til godkendelse',
  pendingInvoices_other: 'Fakturaer til godkendelse',
  forYou: '{{count}} venter på dig',
  comingUp: 'Det sker snart',
  noticeBoard: 'Opslagstavle',
  getStarted: 'Kom i gang',
  steps: { units: 'Opret boligerne', members: 'Invitér beboerne', resources: 'Opret noget at booke' },
  stepDetails: {
    units: 'Indsæt eller skriv listen over boliger',
    members: 'De får hver en e-mail med et link',
    resources: 'Fx en vaskemaskine eller et festlokale',
  },
};
