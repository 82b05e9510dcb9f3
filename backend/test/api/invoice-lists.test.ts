import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { decide, REJECT, withBoard, withdraw } from '../support/invoices';
import { makePdf, makePhoto } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();
const association = async (values?, seats = 1) => withBoard(await server.building(values), seats);
const suppliers = ({ items }) => items.map(({ supplier }) => supplier);

test('bad input is refused beside its field, and the upload is kept', async () => {
  const { administrator, path, draft } = await association();
  const good = await draft({ bytes: await makePhoto().toBuffer() });
  for (const [field, value] of [
    ['supplier', '  '],
    ['supplier', 'x'.repeat(121)],
    ['amount_ore', 0],
    ['amount_ore', -5],
    ['amount_ore', 10.5],
    ['amount_ore', 1e15],
    ['currency', 'EUR'],
    ['due_date', '2027-02-30'],
    ['due_date', '0001-01-01'],
    ['invoice_number', '9'.repeat(51)],
    ['kind', 'receipt'],
    ['file_path', '0'.repeat(32)],
  ]) {
    const { status, body } = await administrator.post(`${path}/invoices`, { ...good, [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect((await administrator.ok.post(`${path}/invoices`, good)).file_type).toBe('image/jpeg');
  for (const query of [
    'invoices?status=paid',
    'invoices?cursor=WzEsMl0',
    'invoices.csv',
    'invoices.csv?year=1',
  ]) {
    expect(outcome(await administrator.get(`${path}/${query}`))).toBe('400 invalid');
  }
});

test('the same supplier and number, or the same file, is a possible duplicate', async () => {
  const { administrator, board, path, enter, read, list } = await association();
  const bytes = await makePdf();
  const first = await enter({ invoice_number: '1234', bytes });
  const before = (query) => administrator.ok.get(`${path}/invoice-duplicates?${new URLSearchParams(query)}`);
  expect((await before({ supplier: 'HANSENVVS aps', invoice_number: '12 34' })).items).toMatchObject([
    { id: first.id, match: 'number' },
  ]);
  expect((await before({ sha256: first.sha256 })).items).toMatchObject([{ id: first.id, match: 'file' }]);
  expect((await before({ supplier: 'Hansen VVS ApS' })).items).toEqual([]);

  const second = await enter({ supplier: 'hansen vvs aps', invoice_number: '1234', due_date: '2027-02-20' });
  expect((await read(second, board[0])).possible_duplicates).toMatchObject([{ id: first.id }]);
  expect((await read(first, board[0])).possible_duplicates).toMatchObject([{ id: second.id }]);
  expect(second.previous_invoices).toMatchObject([{ id: first.id }]);
  expect((await enter({ supplier: 'Tag', bytes })).possible_duplicates).toMatchObject([{ match: 'file' }]);

  const unlike = [
    await enter({ supplier: 'Jensen El', invoice_number: '1234' }),
    await enter({ invoice_number: '' }),
    await enter(),
    await (await association()).enter({ invoice_number: '1234', bytes }),
  ];
  expect(unlike.flatMap((invoice) => invoice.possible_duplicates)).toEqual([]);
  expect((await list()).items.filter((invoice) => invoice.possible_duplicate)).toHaveLength(3);
});

test('suppliers are suggested once each, those that start with the text first', async () => {
  const { administrator, path, enter } = await association();
  for (const supplier of ['ærø tag', 'Tagfirmaet A/S', 'Hansen VVS', 'Ærø Tag']) await enter({ supplier });
  const { items } = await administrator.ok.get(`${path}/invoice-suppliers?q=TAG`);
  expect(items).toEqual([{ name: 'Tagfirmaet A/S' }, { name: 'Ærø Tag' }]);
});

test('lists go by due date, with totals and search', async () => {
  const { administrator, board, path, enter, list } = await association({}, 2);
  const add = (supplier, day, amount_ore, more?) =>
    enter({ supplier, amount_ore, due_date: `2027-01-${day}`, ...more });
  await add('Ærø 100% Tag', 12, 1000, { invoice_number: 'F-2041' });
  await add('Credit', 11, 300, { kind: 'credit_note' });
  await decide(board[0], await add('Half', 10, 50));
  await decide(board[0], await add('Rejected', 13, 7), REJECT);
  await withdraw(administrator, await add('Withdrawn', 14, 9));
  const approved = await add('Approved', 15, 20_000);
  for (const member of board) await decide(member, approved);

  for (const [query, names, amount_ore] of [
    [{ status: 'for_me' }, ['Credit', 'Ærø 100% Tag'], 700],
    [{ status: 'pending' }, ['Half', 'Credit', 'Ærø 100% Tag'], 750],
    [{ status: 'history' }, ['Approved', 'Withdrawn', 'Rejected'], 20_000],
    [{ status: 'rejected' }, ['Rejected'], 0],
    [{ q: 'æRØ' }, ['Ærø 100% Tag'], 1000],
    [{ q: '%' }, ['Ærø 100% Tag'], 1000],
    [{ q: '204', status: 'for_me' }, ['Ærø 100% Tag'], 1000],
    [{ q: "_'\0" }, [], 0],
    [{ q: '_' }, [], 0],
    [{ q: '\\' }, [], 0],
    [{ q: '204' }, ['Ærø 100% Tag'], 1000],
    // In both the supplier and the number, and counted once.
    [{ q: '1' }, ['Ærø 100% Tag'], 1000],
    [{ q: 'e' }, ['Approved', 'Rejected', 'Credit'], 19_700],
    [{ q: 'e', status: 'pending' }, ['Credit'], -300],
    [{ q: 'ed', status: 'history' }, ['Approved', 'Rejected'], 20_000],
  ]) {
    const found = await list(query, board[0]);
    expect([suppliers(found), found.totals]).toEqual([names, { count: names.length, amount_ore }]);
  }
  expect(await board[0].ok.get(`${path}/home`)).toMatchObject({ pending_invoices: 3, invoices_for_me: 2 });
  expect(await administrator.ok.get(`${path}/home`)).toMatchObject({
    pending_invoices: 3,
    invoices_for_me: 0,
  });
});

test('pages and the export hold each invoice once', async () => {
  const { administrator, id, path, list } = await association();
  const paths = Array.from({ length: 260 }, (_, index) => `file-${index}`);
  const common = { sha256: 'same', uploaded_by: administrator.id, created_at: new Date() };
  const file = { ...common, name: 'a.pdf', type: 'application/pdf', size: 1 };
  const invoice = { ...common, property_id: id, supplier_key: 's', kind: 'invoice', approvals_required: 2 };
  await server.db
    .insertInto('files')
    .values(paths.map((path) => ({ ...file, path })))
    .execute();
  await server.db
    .insertInto('invoices')
    .values(
      paths.map((file_path, index) => ({
        ...invoice,
        file_path,
        supplier: `S${index}`,
        amount_ore: 1,
        due_date: `2027-01-0${1 + (index % 3)}`,
      })),
    )
    .execute();

  for (const query of [{}, { status: 'pending' }]) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const found = await list({ ...query, cursor });
      seen.push(...suppliers(found));
      cursor = found.next_cursor;
    }
    expect([seen.length, new Set(seen).size]).toEqual([260, 260]);
  }
  const exported = String(await administrator.ok.get(`${path}/invoices.csv?year=2027`)).match(/^S\d+/gm);
  expect([exported.length, new Set(exported).size]).toEqual([260, 260]);
});

test('a year exports for Danish Excel, with who decided, when and why', async () => {
  const { administrator, board, path, enter } = await association({}, 2);
  server.clock.set('2027-01-11T07:14:00Z');
  const formula = await enter({ supplier: '=SUM(A1:A9)', invoice_number: '1234', due_date: '2027-01-01' });
  for (const member of board) await decide(member, formula);
  const quoted = await enter({ supplier: 'Ærø; "Tag"', invoice_number: '0042', amount_ore: 135_590 });
  await decide(board[1], quoted, { decision: 'reject', reason: 'For dyrt;\n=1+1' });
  const credit = await enter({ kind: 'credit_note', amount_ore: 1999, due_date: '2027-12-31' });
  await withdraw(administrator, credit);
  for (const due_date of ['2026-12-31', '2028-01-01']) await enter({ due_date });

  const { bytes, headers } = await board[0].get(`${path}/invoices.csv?year=2027`, {
    'accept-language': 'da',
  });
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const at = '2027-01-11 08:14';
  const entered = `2;Anne Kjær;${at}`;
  const [header, ...rows] = bytes.subarray(3).toString().split('\r\n');
  expect(header).toMatch(/^Leverandør;Nummer;Type;Beløb(;[^;]+){13}$/);
  expect(rows).toEqual([
    `'=SUM(A1:A9);1234;Faktura;4500,00;DKK;2027-01-01;Godkendt;${entered};Mette Holm (${at}), Jonas Berg (${at});;;${at};;${formula.sha256};${formula.id}`,
    `"Ærø; ""Tag""";'0042;Faktura;1355,90;DKK;2027-01-20;Afvist;${entered};;Jonas Berg (${at});;${at};"Jonas Berg: For dyrt;\n=1+1";${quoted.sha256};${quoted.id}`,
    `Hansen VVS ApS;;Kreditnota;-19,99;DKK;2027-12-31;Trukket tilbage;${entered};;;Anne Kjær (${at});${at};Anne Kjær: Wrong amount;${credit.sha256};${credit.id}`,
    '',
  ]);
  expect((await board[0].ok.get(`${path}/invoice-years`)).items).toEqual([
    { year: 2028, count: 1 },
    { year: 2027, count: 3 },
    { year: 2026, count: 1 },
  ]);
});
