import type { AccountTables } from './accounts';
import type { BookingTables } from './bookings';
import type { ContactTables } from './contact';
import type { DocumentTables } from './documents';
import type { EventTables } from './events';
import type { FileTables } from './files';
import type { InvoiceTables } from './invoices';
import type { PeopleTables } from './people';
import type { PostTables } from './posts';
import type { SignatureTables } from './signatures';

export interface Tables
  extends
    PeopleTables,
    FileTables,
    BookingTables,
    InvoiceTables,
    DocumentTables,
    SignatureTables,
    PostTables,
    EventTables,
    ContactTables,
    AccountTables {}
