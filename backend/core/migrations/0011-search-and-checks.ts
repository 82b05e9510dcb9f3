export default `
create extension if not exists pg_trgm;

-- Without fastupdate, since a search would read its list of pending entries in full.
create index on documents using gin (title_key gin_trgm_ops) with (fastupdate = off);
create index on invoices using gin (supplier_key gin_trgm_ops) with (fastupdate = off);
create index on invoices using gin (number_key gin_trgm_ops) with (fastupdate = off);

-- One or two characters make no trigram.
create function short_parts(whole text) returns text[] language sql immutable strict parallel safe cost 500
return array(select substr(whole, start, size) from generate_series(1, length(whole)) start, generate_series(1, 2) size);
create index on documents using gin (short_parts(title_key)) with (fastupdate = off);
create index on invoices using gin (short_parts(supplier_key)) with (fastupdate = off);
create index on invoices using gin (short_parts(number_key)) with (fastupdate = off);

-- So that a search for a supplier does not add up its history.
create table invoice_supplier_totals (
  property_id uuid not null references properties,
  supplier_key text not null,
  status text not null,
  count int not null,
  signed_ore numeric not null,
  primary key (property_id, supplier_key, status)
);
insert into invoice_supplier_totals
select property_id, supplier_key, status, count(*), sum(signed_ore) from invoices group by 1, 2, 3;
create function keep_invoice_supplier_totals() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    update invoice_supplier_totals set count = count - 1, signed_ore = signed_ore - old.signed_ore
    where property_id = old.property_id and supplier_key = old.supplier_key and status = old.status;
  end if;
  insert into invoice_supplier_totals as total
  values (new.property_id, new.supplier_key, new.status, 1, new.signed_ore)
  on conflict (property_id, supplier_key, status)
  do update set count = total.count + 1, signed_ore = total.signed_ore + excluded.signed_ore;
  return null;
end $$;
create trigger keep_totals_by_supplier after insert or update of status on invoices
  for each row execute function keep_invoice_supplier_totals();

alter table files add pdf_check text check (pdf_check in ('readable', 'pdf_locked', 'pdf_unreadable', 'undecided'));
create index on files (created_at) where purpose = 'document' and type = 'application/pdf' and pdf_check is null;
`;
