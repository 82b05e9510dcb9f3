export default `
create table invoices (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  property_id uuid not null references properties,
  supplier text not null,
  supplier_key text not null,
  invoice_number text,
  number_key text,
  kind text not null check (kind in ('invoice', 'credit_note')),
  amount_ore bigint not null check (amount_ore > 0),
  signed_ore bigint generated always as (case kind when 'credit_note' then -amount_ore else amount_ore end) stored,
  currency text not null default 'DKK' check (currency = 'DKK'),
  due_date date not null,
  file_path text not null references files,
  sha256 text not null,
  approvals_required int not null check (approvals_required between 1 and 5),
  uploaded_by uuid not null references users,
  created_at timestamptz not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  approved_by uuid[] not null default '{}',
  closed_at timestamptz,
  constraint approved_at_its_number check ((status = 'approved') = (cardinality(approved_by) >= approvals_required)),
  constraint closed_at_a_time check ((status = 'pending') = (closed_at is null))
);
create index on invoices (property_id, due_date, entry_order);
create index on invoices (property_id, status, due_date, entry_order);
create index on invoices (property_id, due_date, entry_order) where status <> 'pending';
create index on invoices (supplier_key, property_id, due_date, entry_order);
create index on invoices (number_key, supplier_key, property_id, entry_order);
create index on invoices (sha256, property_id, entry_order);
create index on invoices (file_path);
create unique index invoice_file_once on invoices (file_path) where status in ('pending', 'approved');

create trigger never_edited before delete or truncate or update of
  id, property_id, supplier, supplier_key, invoice_number, number_key, kind, amount_ore, due_date, file_path,
  sha256, approvals_required, uploaded_by, created_at
  on invoices execute function refuse_change();
create trigger closed_for_good before update on invoices
  for each row when (old.status <> 'pending') execute function refuse_change();

create table invoice_decisions (
  invoice_id uuid not null references invoices,
  board_user_id uuid not null references users,
  entry_order bigint generated always as identity,
  name text not null,
  decision text not null check (decision in ('approve', 'reject')),
  reason text,
  decided_at timestamptz not null,
  primary key (invoice_id, board_user_id),
  check (decision = 'approve' or reason is not null)
);
create trigger append_only before update or delete or truncate on invoice_decisions
  execute function refuse_change();

create table invoice_trail (
  invoice_id uuid not null references invoices,
  entry_order bigint generated always as identity,
  step text not null check (step in ('entered', 'approval', 'approved', 'rejected', 'withdrawn')),
  actor_id uuid not null references users,
  actor_name text not null,
  reason text,
  created_at timestamptz not null,
  primary key (invoice_id, entry_order)
);
create trigger append_only before update or delete or truncate on invoice_trail
  execute function refuse_change();

-- Running totals, so that no list has to add up the history.
create table invoice_totals (
  property_id uuid not null references properties,
  status text not null,
  year int not null,
  count int not null,
  signed_ore numeric not null,
  primary key (property_id, status, year)
);
create function keep_invoice_totals() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    update invoice_totals set count = count - 1, signed_ore = signed_ore - old.signed_ore
    where property_id = old.property_id and status = old.status and year = extract(year from old.due_date)::int;
  end if;
  insert into invoice_totals as total
  values (new.property_id, new.status, extract(year from new.due_date), 1, new.signed_ore)
  on conflict (property_id, status, year)
  do update set count = total.count + 1, signed_ore = total.signed_ore + excluded.signed_ore;
  return null;
end $$;
create trigger keep_totals after insert or update of status on invoices
  for each row execute function keep_invoice_totals();

create table invoice_suppliers (
  property_id uuid not null references properties,
  key text not null,
  name text not null,
  used_at timestamptz not null,
  primary key (property_id, key)
);

create table invoice_notices (
  invoice_id uuid not null references invoices,
  kind text not null check (kind in ('waiting', 'reminder')),
  property_id uuid not null references properties,
  send_after timestamptz not null,
  primary key (invoice_id, kind)
);
create index on invoice_notices (kind, send_after);
`;
