import type { Locale } from '@resident/contract/locale';
import * as accounts from './accounts';
import * as admin from './admin';
import * as auth from './auth';
import * as bookings from './bookings';
import * as common from './common';
import * as contact from './contact';
import * as documents from './documents';
import * as events from './events';
import * as files from './files';
import * as home from './home';
import * as invoices from './invoices';
import * as more from './more';
import * as posts from './posts';
import * as signatures from './signatures';

/** A namespace for each feature. Each file holds both languages, and types the Danish by the English. */
const NAMESPACES = {
  common,
  auth,
  admin,
  home,
  more,
  bookings,
  invoices,
  documents,
  files,
  signatures,
  posts,
  events,
  contact,
  accounts,
};

export type Texts = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };

export const textsIn = (locale: Locale): Texts =>
  Object.fromEntries(Object.entries(NAMESPACES).map(([name, texts]) => [name, texts[locale]])) as Texts;
