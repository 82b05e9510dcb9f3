export default `
create table events (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  creator_id uuid not null references users,
  title text not null,
  description text not null,
  place text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  capacity int check (capacity > 0),
  booking_id uuid references bookings,
  cancelled boolean not null default false,
  check (ends_at > starts_at)
);
create index on events (property_id, starts_at, id, ends_at);

create table attendances (
  event_id uuid not null references events,
  user_id uuid not null references users,
  joined_at timestamptz not null,
  primary key (event_id, user_id)
);
`;
