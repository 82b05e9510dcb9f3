export default `
create table files (
  path text primary key,
  sha256 text not null,
  name text not null,
  type text not null,
  size int not null,
  uploaded_by uuid not null references users,
  created_at timestamptz not null,
  property_id uuid references properties,
  purpose text,
  sweep_after timestamptz
);
create index on files (sweep_after) where sweep_after is not null;
create index on files (uploaded_by) where purpose is null;
`;
