import fs from 'node:fs/promises';
import { makePdf } from '../backend/test/support/samples';
import { attach } from './support/files';
import { button, expect, field, test, text } from './support/fixtures';

const LONG = 'Renter og bidrag på realkreditlån samt øvrige finansielle omkostninger';
const LINES = [
  { category: 'Boligafgift', kind: 'income', amount_ore: 51_840_000 },
  { category: LONG, kind: 'expense', amount_ore: 50_605_500 },
];

test('the board reads each year as totals, chart and tables, on the smallest phone', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const save = (year, lines) =>
    house.administrator.ok.put('/accounts', { property_id: house.id, year, lines });
  await save(2026, LINES);
  await save(2025, [LINES[1]]);

  const page = await open(await house.add('board', '1A'), `/p/${house.id}/accounts`, {
    viewport: { width: 320, height: 640 },
  });
  await expect(text(page, '12.345,00 kr.')).toBeVisible();
  await expect(page.getByRole('table', { name: 'Expense' }).getByRole('row')).toHaveText([
    `${LONG}506.055,00 kr.`,
    'Total expense506.055,00 kr.',
  ]);
  const labels = page.getByRole('img', { name: /^Bar chart/ }).locator('text');
  await expect(labels).toHaveText([
    'Boligafgift',
    '+518.400,00 kr.',
    /^Renter og bidrag.*…$/,
    '−506.055,00 kr.',
  ]);
  for (const label of await labels.all()) {
    const { x, width } = await label.boundingBox();
    expect([x > 16, x + width < 304]).toEqual([true, true]);
  }
  await expect(button(page, 'Edit accounts')).toHaveCount(0);

  await button(page, 'Fiscal year: 2026').click();
  await page.getByRole('radio', { name: '2025' }).click();
  await expect(text(page, '-506.055,00 kr.')).toBeVisible();
  await expect(text(page, 'Deficit')).toBeVisible();
});

test('the administrator adds, corrects and deletes lines', async ({ server, open }) => {
  const house = await server.building();
  const page = await open(house.administrator, `/p/${house.id}/accounts`);
  await button(page, 'Edit accounts').click();
  for (const [kind, category, amount] of [
    ['Income', 'Vaskeri', '4.500'],
    ['Expense', 'Sæbe', '19,99'],
    ['Expense', 'Fejl', '1'],
  ]) {
    await button(page, 'Add line').click();
    await page.getByRole('radio', { name: kind }).click();
    await field(page, 'Category').fill(category);
    await field(page, 'Amount').fill(amount);
    await button(page, 'Save').click();
  }
  await button(page, /Fejl/).click();
  await button(page, 'Delete line').click();
  await button(page, 'Delete').click();

  await button(page, /Sæbe/).click();
  await field(page, 'Amount').fill('4,500');
  await button(page, 'Save').click();
  await expect(text(page, /Do you mean/)).toBeVisible();
  await field(page, 'Amount').fill('1.355,90');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(text(page, '3.144,10 kr.')).toBeVisible();
});

test('the annual report is uploaded, read, downloaded and removed, and the lines stay', async ({
  server,
  open,
}) => {
  const house = await server.building();
  await house.administrator.ok.put('/accounts', { property_id: house.id, year: 2026, lines: LINES });
  const buffer = await makePdf();
  const editor = await open(house.administrator, `/p/${house.id}/accounts/2026/edit`);
  await button(editor, 'Upload report').click();
  await attach(editor, button(editor, 'Choose file'), { name: 'Årsrapport 2026.pdf', buffer });
  await button(editor, 'Save').click();
  await expect(button(editor, 'Replace report')).toBeVisible();

  const page = await open(await house.add('board', '1A'), `/p/${house.id}/accounts`);
  await button(page, /Annual report 2026/).click();
  await expect(page.getByRole('document', { name: 'Annual report' }).locator('canvas')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect((await fs.readFile(await download.path())).equals(buffer)).toBe(true);

  await button(editor, 'Remove report').click();
  await button(editor.getByRole('dialog'), 'Remove report').click();
  await expect(text(editor, 'Not uploaded yet')).toBeVisible();
  expect(await house.administrator.ok.get('/accounts')).toMatchObject({ report_path: null, lines: LINES });
});
