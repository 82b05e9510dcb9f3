export default `
create table resources (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  position bigint generated always as identity,
  name text not null,
  slot_minutes int not null check (slot_minutes between 15 and 1440),
  open_from time not null,
  open_to time not null,
  max_future_bookings int not null check (max_future_bookings > 0),
  cancel_cutoff_hours int not null check (cancel_cutoff_hours >= 0),
  house_rules text,
  active boolean not null default true
);
create index on resources (property_id, position);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null, -- the resource's, repeated for the access check
  resource_id uuid not null references resources,
  user_id uuid not null references users,
  unit_id uuid not null references units,
  for_unit boolean not null default false,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  status text not null default 'active' check (status in ('active', 'cancelled')),
  cancel_until timestamptz not null,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  cancelled_by uuid references users,
  cancel_reason text,
  check (ends_at > starts_at),
  constraint booking_overlap exclude using gist (resource_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status = 'active')
);
create index on bookings (unit_id, ends_at);

create table closures (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  resource_id uuid not null references resources,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  reason text not null,
  created_by uuid not null references users,
  check (ends_at > starts_at)
);
create index on closures (resource_id, ends_at);
`;
