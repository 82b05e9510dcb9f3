export default `
create table fiscal_years (
  property_id uuid not null references properties,
  fiscal_year int not null,
  report_path text unique references files,
  primary key (property_id, fiscal_year)
);

create table account_lines (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null,
  fiscal_year int not null,
  position int not null,
  category text not null,
  kind text not null check (kind in ('income', 'expense')),
  amount_ore bigint not null check (amount_ore >= 0),
  unique (property_id, fiscal_year, position),
  foreign key (property_id, fiscal_year) references fiscal_years on delete cascade
);
`;
