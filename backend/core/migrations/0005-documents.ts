export default `
create table documents (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  unit_id uuid references units,
  property_wide boolean generated always as (unit_id is null) stored,
  folder text not null,
  title text not null,
  title_key text not null,
  file_path text not null unique references files,
  sha256 text not null,
  staff_only boolean not null default false,
  uploaded_by uuid not null references users,
  created_at timestamptz not null,
  replaced_at timestamptz,
  check (unit_id is not null or not staff_only)
);
create index on documents (property_id, property_wide, created_at, id);
create index on documents (property_id, property_wide, folder, created_at, id);
create index on documents (unit_id, created_at, id) where unit_id is not null;
`;
