import fs from 'node:fs/promises';
import { decide, withBoard } from '../backend/test/support/invoices';
import { makePdf } from '../backend/test/support/samples';
import { attach } from './support/files';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

const association = async (server, seats = 2) => withBoard(await server.building(), seats);
const addressOf = (house, invoice?) => `/p/${house.id}/invoices${invoice ? `/${invoice.id}` : ''}`;

async function approve(page, summary) {
  await button(page, 'Approve').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(summary);
  await button(dialog, 'Approve').click();
  await expect(dialog).toBeHidden();
}

test('Acceptance check 7: Invoice approval', async ({ server, open }) => {
  const house = await association(server);
  const invoice = await house.enter();

  const mette = await open(house.board[0], addressOf(house));
  await button(mette, /Hansen VVS ApS/).click();
  await expect(mette.getByRole('document', { name: 'Invoice' }).locator('canvas')).toBeVisible();
  await approve(mette, /4\.500,00\skr\..*Hansen VVS ApS/);
  await expect(text(mette, 'Nothing is waiting for you')).toBeVisible();
  await mette.getByRole('tab', { name: 'Pending' }).click();
  await expect(button(mette, /Hansen VVS ApS/)).toContainText('1 of 2');
  expect((await house.read(invoice)).status).toBe('pending');

  const jonas = await open(house.board[1], addressOf(house, invoice), { viewport: DESKTOP });
  await approve(jonas, 'Yours is the last approval needed');
  await jonas.getByRole('tab', { name: 'History' }).click();
  await expect(button(jonas, /Hansen VVS ApS/)).toContainText('Approved');
  expect((await house.read(invoice)).status).toBe('approved');
});

test('Acceptance check 8: Invoice rejection', async ({ server, open }) => {
  const house = await association(server);
  const invoice = await house.enter();
  const page = await open(house.board[0], addressOf(house, invoice));

  await button(page, 'Reject').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Reject').click();
  await expect(dialog.getByRole('alert')).toHaveText('Give a reason.');
  expect((await house.read(invoice)).status).toBe('pending');

  await field(dialog, 'Reason').fill('The pump was never fitted');
  await button(dialog, 'Reject').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, /Hansen VVS ApS.*Rejected/).click();
  await expect(text(page, 'Rejected by Mette Holm: The pump was never fitted')).toBeVisible();
  expect((await house.read(invoice)).status).toBe('rejected');
});

test('a pile is cleared with two taps each, and a late decision is told why it failed', async ({
  server,
  open,
}) => {
  const house = await association(server, 3);
  const invoices = [];
  for (const supplier of ['First', 'Second', 'Third']) invoices.push(await house.enter({ supplier }));
  const page = await open(house.board[0], addressOf(house, invoices[0]));
  await expect(text(page, 'Invoice 1 of 3 waiting for you')).toBeVisible();
  await approve(page, 'First');
  await approve(page, 'Second');

  await expect(text(page, 'Invoice 1 of 1 waiting for you')).toBeVisible();
  await button(page, 'Approve').click();
  for (const member of house.board.slice(1)) await decide(member, invoices[2]);
  await button(page.getByRole('dialog'), 'Approve').click();
  await expect(page.getByRole('dialog')).toContainText('has already been approved, rejected or withdrawn');
});

test('the administrator enters an invoice, withdraws it and enters it again', async ({ server, open }) => {
  const house = await association(server);
  await house.enter({ invoice_number: '1234' });
  const page = await open(house.administrator, addressOf(house), { timezoneId: 'America/New_York' });
  await button(page, 'Enter invoice').click();

  await field(page, 'Supplier').fill('hans');
  await button(page, 'Hansen VVS ApS').click();
  await field(page, 'Number (optional)').fill('1234');
  await expect(text(page, /Same supplier and number as an invoice that is pending/)).toBeVisible();
  await field(page, 'Number (optional)').fill('1235');
  await expect(text(page, /Same supplier/)).toBeHidden();
  await field(page, 'Amount including VAT').fill('4,500');
  await field(page, 'Due date').fill('20/1 2027');
  await expect(text(page, 'Wednesday 20 January 2027')).toBeVisible();
  await attach(page, button(page, 'Choose file'), { name: 'Faktura.pdf', buffer: await makePdf() });
  await button(page, 'Send to the board').click();
  await expect(text(page, /Do you mean 4\.500,00\skr\. or 4,50\skr\./)).toBeVisible();
  await field(page, 'Amount including VAT').fill('135,59');
  await button(page, 'Send to the board').click();

  await button(page, /135,59/).click();
  await expect(text(page, 'Only board members can approve or reject.')).toBeVisible();
  await button(page, 'Withdraw').click();
  await field(page, 'Reason').fill('The comma slipped');
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await button(page, 'Enter again').click();
  await expect(field(page, 'Amount including VAT')).toHaveValue('135,59');
  await field(page, 'Amount including VAT').fill('1.355,90');
  await button(page, 'Send to the board').click();
  await expect(button(page, 'Withdraw')).toBeVisible();

  const [again, withdrawn] = (await house.list({ q: '1235' })).items;
  expect(withdrawn).toMatchObject({ status: 'withdrawn', amount_ore: 13_559 });
  expect(again).toMatchObject({
    amount_ore: 135_590,
    due_date: '2027-01-20',
    file_path: withdrawn.file_path,
  });
});

test('the board searches, exports a year and sees who approves', async ({ server, open }) => {
  const house = await association(server);
  await house.enter({ supplier: 'Ærø Tag', due_date: '2020-01-20' });
  await house.enter({ due_date: '2020-02-20' });
  const page = await open(house.board[0], addressOf(house), { viewport: DESKTOP });
  await expect(text(page, /2 waiting for you · 9\.000,00/)).toBeVisible();
  await page.getByLabel('Search supplier or number').fill('ærø');
  await expect(button(page, /Hansen/)).toBeHidden();
  await expect(button(page, /Ærø Tag/)).toContainText('Overdue');

  await button(page, 'Export').click();
  const saving = page.waitForEvent('download');
  await button(page, '2020 · 2 invoices').click();
  const download = await saving;
  expect(download.suggestedFilename()).toMatch(/^Invoices 2020 .*\.csv$/);
  expect(await fs.readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffSupplier;.*\r\nÆrø Tag;;Invoice;4500,00/,
  );

  await button(page, 'Close').click();
  await button(page, 'Who approves').click();
  await expect(text(page, 'Jonas Berg joined the board')).toBeVisible();
});
