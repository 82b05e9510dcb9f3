export default `
create extension if not exists btree_gist;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  display_name text not null default '',
  phone text,
  locale text not null check (locale in ('da', 'en')),
  notifications boolean not null default true,
  created_at timestamptz not null
);

create table properties (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  type text not null check (type in ('owner_assoc', 'coop', 'rental')),
  approvals_required int not null default 2 check (approvals_required between 1 and 5),
  created_at timestamptz not null
);

create table units (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  label text not null,
  label_key text not null,
  constraint unit_label_once unique (property_id, label_key)
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  property_id uuid not null references properties,
  unit_id uuid references units,
  role text not null check (role in ('resident', 'board', 'administrator', 'caretaker')),
  status text not null check (status in ('invited', 'active', 'removed')),
  invited_email text not null,
  invited_at timestamptz not null,
  invited_by uuid references users,
  check (status <> 'active' or user_id is not null)
);
create unique index membership_once on memberships (property_id, invited_email, role, unit_id)
  nulls not distinct where status <> 'removed';
create index on memberships (user_id, property_id);
create index on memberships (property_id, role) where status = 'active';
create index on memberships (unit_id);
create index on memberships (invited_email);

create table governance_changes (
  id bigint generated always as identity primary key,
  property_id uuid not null references properties,
  kind text not null check (kind in ('board_joined', 'board_left', 'approvals_required')),
  actor_name text not null,
  person_name text,
  old_value int,
  new_value int,
  created_at timestamptz not null
);
create index on governance_changes (property_id, id);
create trigger append_only before update or delete or truncate on governance_changes
  execute function refuse_change();

create table sign_in_codes (
  id uuid primary key,
  email text not null,
  ip text not null,
  hash text not null,
  locale text not null,
  tries_left int not null,
  created_at timestamptz not null
);
create index on sign_in_codes (email, created_at);
create index on sign_in_codes (ip, created_at);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sign_ins (user_id);

create table session_tokens (
  hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on session_tokens (sign_in_id);

create table refresh_tokens (
  hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  expires_at timestamptz not null,
  rotated_at timestamptz,
  retry_hash text
);
create index on refresh_tokens (sign_in_id);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  answer text,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table mail_queue (
  id bigint generated always as identity primary key,
  recipient text not null,
  subject text not null,
  body text not null,
  attempts int not null default 0,
  send_after timestamptz not null,
  created_at timestamptz not null
);
create index on mail_queue (send_after);
`;
