export default `
create table contact_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  property_id uuid not null references properties,
  from_id uuid not null references users,
  to_role text not null check (to_role in ('administrator', 'caretaker')),
  category text not null check (category in ('repair', 'question', 'complaint')),
  subject text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  created_at timestamptz not null,
  updated_at timestamptz(3) not null
);
create index on contact_requests (property_id, from_id, updated_at, seq);
create index on contact_requests (property_id, to_role, updated_at, seq) where status <> 'closed';
create index on contact_requests (property_id, to_role, updated_at, seq) where status = 'closed';

create table contact_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  request_id uuid not null references contact_requests,
  author_id uuid not null references users,
  body text not null,
  photo_path text references files,
  created_at timestamptz not null
);
create index on contact_messages (request_id, seq);
create index on contact_messages (photo_path) where photo_path is not null;
`;
