import type { ContactCategory, ContactRole, ContactStatus } from '@resident/contract/contact';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface ContactTables {
  contact_requests: {
    id: Generated<string>;
    seq: Generated<number>;
    property_id: string;
    from_id: string;
    to_role: ContactRole;
    category: ContactCategory;
    subject: string;
    status: ContactStatus;
    created_at: Instant;
    updated_at: Instant;
  };
  contact_messages: {
    id: Generated<string>;
    seq: Generated<number>;
    request_id: string;
    author_id: string;
    body: string;
    photo_path: string | null;
    created_at: Instant;
  };
}
