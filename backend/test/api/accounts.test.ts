import { MAX_ACCOUNT_LINES } from '@resident/contract/accounts';
import { MAX_ORE } from '@resident/contract/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { makePdf, makePhoto } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();
const RENT = { category: 'Boligafgift', kind: 'income', amount_ore: 1_234_500 };
const ROOF = { category: 'Tag', kind: 'expense', amount_ore: 2_000_001 };

const save = (house, values, person = house.administrator) =>
  person.put('/accounts', { property_id: house.id, year: 2026, lines: [RENT, ROOF], ...values });
const read = (house, person = house.administrator, year = 2026) =>
  person.get(`/accounts?year=${year}&property_id=${house.id}`);
const upload = async (person, bytes?) => (await person.ok.upload(bytes ?? (await makePdf()))).file_path;

test('the balance is income less expense, to the øre', async () => {
  const house = await server.building();
  const line = fc.record({
    category: fc.constantFrom('Vaskeri', 'Ærø; "Tag"', 'Renter'),
    kind: fc.constantFrom('income', 'expense'),
    amount_ore: fc.oneof(fc.nat(999), fc.bigInt(0n, BigInt(MAX_ORE)).map(Number)),
  });
  const largest = Array(MAX_ACCOUNT_LINES).fill({ ...ROOF, amount_ore: MAX_ORE });
  await fc.assert(
    fc.asyncProperty(fc.array(line, { maxLength: 40, size: 'max' }), async (lines) => {
      await save(house, { lines });
      const { body } = await read(house);
      const sum = (kind) =>
        lines.reduce((ore, l) => (l.kind === kind ? ore + BigInt(l.amount_ore) : ore), 0n);
      expect(body.lines).toMatchObject(lines);
      expect([body.income_ore, body.expense_ore, body.balance_ore].map(BigInt)).toEqual([
        sum('income'),
        sum('expense'),
        sum('income') - sum('expense'),
      ]);
    }),
    { seed: 2026, numRuns: 30, examples: [[[]], [largest]] },
  );
});

test('each year stands alone, and the newest is the default', async () => {
  server.clock.set('2030-12-31T23:30:00Z');
  const house = await server.building();
  const newest = () => house.administrator.ok.get('/accounts');
  expect(await newest()).toMatchObject({
    year: 2031,
    years: [],
    lines: [],
    balance_ore: 0,
    report_path: null,
  });

  await save(house, {});
  await save(house, { year: 2025, lines: [RENT] });
  expect(await newest()).toMatchObject({ year: 2026, years: [2026, 2025], balance_ore: -765_501 });
  await save(house, { lines: [] });
  expect(await newest()).toMatchObject({
    years: [2025],
    lines: [{ ...RENT, property_id: house.id, fiscal_year: 2025 }],
  });
});

test('the report stays if left out or named again, and is gone once replaced or removed', async () => {
  const house = await server.building();
  const board = await house.add('board', '1A');
  const pdf = await makePdf();
  const [first, second] = [await upload(house.administrator, pdf), await upload(house.administrator)];
  await save(house, { report_path: first });
  expect((await save(house, {})).body.report_path).toBe(first);
  expect((await save(house, { lines: [], report_path: first })).body.report_path).toBe(first);
  expect((await board.ok.get(`/files/${first}`)).equals(pdf)).toBe(true);

  await save(house, { report_path: second });
  expect(outcome(await board.get(`/files/${first}`))).toBe('404 not_found');
  expect((await save(house, { report_path: null })).body.report_path).toBe(null);
  expect(outcome(await board.get(`/files/${second}`))).toBe('404 not_found');
});

test('a refused save names the field and changes nothing', async () => {
  const house = await server.building();
  const report_path = await upload(house.administrator);
  const { body: saved } = await save(house, { report_path });
  const photo = await upload(house.administrator, await makePhoto().toBuffer());
  for (const [field, values] of [
    ['lines.1.category', { lines: [RENT, { ...ROOF, category: '  ' }] }],
    ['lines.0.kind', { lines: [{ ...RENT, kind: 'gift' }] }],
    ...[-1, 1.5, '100', MAX_ORE + 1].map((amount_ore) => [
      'lines.0.amount_ore',
      { lines: [{ ...RENT, amount_ore }] },
    ]),
    ['lines', { lines: Array(MAX_ACCOUNT_LINES + 1).fill(RENT) }],
    ['year', { year: 26 }],
    ['report_path', { lines: [], report_path: photo }],
    ['report_path', { year: 2025, report_path }],
  ]) {
    const { status, body } = await save(house, values);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect((await read(house)).body).toEqual(saved);
  expect(outcome(await read(house, house.administrator, 'last'))).toBe('400 invalid');
});

test('the board reads, the administrator writes, and nobody else does either', async () => {
  const house = await server.building();
  const report = await upload(house.administrator);
  await save(house, { report_path: report });
  const tries = async (person) =>
    [await read(house, person), await person.get(`/files/${report}`), await save(house, {}, person)].map(
      ({ status }) => status,
    );
  expect(await tries(await house.add('board', '1A'))).toEqual([200, 200, 403]);
  expect(await tries(await house.add('resident', '1B'))).toEqual([403, 404, 403]);
  expect(await tries(await house.add('caretaker'))).toEqual([403, 404, 403]);
  expect(await tries((await server.building()).administrator)).toEqual([404, 404, 404]);
});

test('a rental property has no accounts, even for its administrator', async () => {
  const house = await server.building({ type: 'rental' });
  expect([await read(house), await save(house, {})].map(outcome)).toEqual(['403 forbidden', '403 forbidden']);
});

test('only someone with one property may leave it out', async () => {
  const [house, other] = [await server.building(), await server.building()];
  const person = await house.add('board', '1A');
  const unnamed = () => person.get('/accounts?year=2026');
  const second = await other.add('board', '1A', { person });
  expect(Object.keys((await unnamed()).body.fields)).toEqual(['property_id']);
  await other.administrator.ok.delete(`/members/${second.memberId}`);
  expect((await unnamed()).body.property_id).toBe(house.id);
  await house.administrator.ok.delete(`/members/${person.memberId}`);
  expect(outcome(await unnamed())).toBe('403 membership_removed');
  expect(outcome(await (await server.signIn()).get('/accounts'))).toBe('404 not_found');
});
