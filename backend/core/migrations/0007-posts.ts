export default `
create table posts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  property_id uuid not null references properties,
  author_id uuid not null references users,
  title text not null,
  body text not null,
  image_paths text[] not null default '{}',
  pinned boolean not null default false,
  comment_count int not null default 0 check (comment_count >= 0),
  created_at timestamptz(3) not null,
  deleted_at timestamptz
);
create index on posts (property_id, pinned, created_at, seq) where deleted_at is null;
create index on posts (property_id, created_at, seq) where deleted_at is null;

create table comments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  property_id uuid not null references properties,
  post_id uuid not null references posts,
  author_id uuid not null references users,
  body text not null,
  created_at timestamptz not null
);
create index on comments (post_id, seq);
`;
