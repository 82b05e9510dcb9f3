export default `
create table signature_requests (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity unique,
  property_id uuid not null references properties,
  document_id uuid references documents,
  file_path text references files,
  title text not null,
  sha256 text not null,
  created_by uuid not null references users,
  status text not null default 'open'
    check (status in ('open', 'completed', 'declined', 'expired', 'withdrawn')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  reminded_at timestamptz,
  closed_at timestamptz,
  check ((status = 'open') = (closed_at is null)),
  check (status not in ('open', 'completed') or (document_id is not null and file_path is not null))
);
create index on signature_requests (property_id, position);
create index on signature_requests (property_id, position) where status = 'open';
create index on signature_requests (expires_at) where status = 'open';
create index on signature_requests (created_by, property_id, position);
create index on signature_requests (property_id, sha256);
create index on signature_requests (document_id);
create index on signature_requests (file_path);
create trigger kept before delete or truncate on signature_requests execute function refuse_change();
create trigger pinned before update of property_id, title, sha256, created_by, created_at, expires_at
  on signature_requests execute function refuse_change();
create trigger closed_for_good before update of status, closed_at on signature_requests
  for each row when (old.status <> 'open') execute function refuse_change();

create table signatures (
  request_id uuid not null references signature_requests,
  signer_id uuid not null references users,
  property_id uuid not null,
  request_position bigint not null,
  status text not null default 'pending' check (status in ('pending', 'signed', 'declined')),
  account_name text,
  email text,
  ip text,
  device text,
  typed_name text,
  consent text,
  signed_at timestamptz,
  doc_sha256 text,
  declined_at timestamptz,
  reason text,
  primary key (request_id, signer_id),
  check (num_nonnulls(account_name, email, ip, device) = case status when 'pending' then 0 else 4 end),
  check (num_nonnulls(typed_name, consent, signed_at, doc_sha256) = case status when 'signed' then 4 else 0 end),
  check ((status = 'declined') = (declined_at is not null))
);
create index on signatures (signer_id, property_id, request_position);
create trigger kept before delete or truncate on signatures execute function refuse_change();
create trigger answered_once before update on signatures
  for each row when (old.status <> 'pending' or new.status = 'pending') execute function refuse_change();

create table signature_events (
  id bigint generated always as identity primary key,
  request_id uuid not null references signature_requests,
  kind text not null,
  actor_id uuid references users,
  created_at timestamptz not null
);
create index on signature_events (request_id, id);
create unique index on signature_events (request_id, actor_id) where kind = 'opened';
create trigger append_only before update or delete or truncate on signature_events
  execute function refuse_change();
`;
