import type { Locale } from '@resident/contract/locale';
import type { PropertyType, Role } from '@resident/contract/roles';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PeopleTables {
  users: {
    id: Generated<string>;
    /** Null once the account is deleted. */
    email: string | null;
    display_name: Generated<string>;
    phone: string | null;
    locale: Locale;
    notifications: Generated<boolean>;
    created_at: Instant;
  };
  properties: {
    id: Generated<string>;
    name: string;
    type: PropertyType;
    approvals_required: Generated<number>;
    created_at: Instant;
  };
  units: { id: Generated<string>; property_id: string; label: string; label_key: string };
  memberships: {
    id: Generated<string>;
    user_id: string | null;
    property_id: string;
    unit_id: string | null;
    role: Role;
    status: 'invited' | 'active' | 'removed';
    invited_email: string;
    invited_at: Instant;
    invited_by: string | null;
  };
  governance_changes: {
    id: Generated<number>;
    property_id: string;
    kind: 'board_joined' | 'board_left' | 'approvals_required';
    actor_name: string;
    person_name: string | null;
    old_value: number | null;
    new_value: number | null;
    created_at: Instant;
  };
  sign_in_codes: {
    id: string;
    email: string;
    ip: string;
    hash: string;
    locale: Locale;
    tries_left: number;
    created_at: Instant;
  };
  sign_ins: { id: Generated<string>; user_id: string; expires_at: Instant };
  session_tokens: { hash: string; sign_in_id: string; user_id: string; expires_at: Instant };
  refresh_tokens: {
    hash: string;
    sign_in_id: string;
    expires_at: Instant;
    rotated_at: Instant | null;
    retry_hash: string | null;
  };
  idempotency_keys: {
    user_id: string;
    key: string;
    fingerprint: string;
    answer: string | null;
    created_at: Instant;
  };
  mail_queue: {
    id: Generated<number>;
    recipient: string;
    subject: string;
    body: string;
    attempts: Generated<number>;
    send_after: Instant;
    created_at: Instant;
  };
}
