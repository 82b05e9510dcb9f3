import { auditor, SMALL_PHONE } from './support/audit';
import { test } from './support/demo';
import { drawnPage } from './support/files';
import { button, DESKTOP, expect, field, tab, text } from './support/fixtures';
import { walk } from './support/walk';
import { ADMINISTRATOR, BOARD_MEMBER, wayIn } from './support/walks';

// One worker, so that the demo is made once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

for (const [what, name, steps] of [
  ['a board member’s screens and dialogs', 'jonas', BOARD_MEMBER],
  ['an administrator’s screens and dialogs', 'anne', ADMINISTRATOR],
]) {
  test(`no axe finding and nothing clipped on ${what}`, async ({ visit }) => {
    const page = await visit(name, SMALL_PHONE);
    expect(await walk(page, steps, await auditor(page))).toEqual([]);
  });
}

test('no axe finding and nothing clipped on the way in', async ({ server, open }) => {
  const page = await open(undefined, '/', { viewport: SMALL_PHONE });
  expect(await walk(page, wayIn(server, 'newcomer@example.dk'), await auditor(page))).toEqual([]);
  await expect(text(page, 'You are not yet linked')).toBeVisible();
});

test('days are 44 px wide on the smallest phone, and captions follow the text size', async ({ visit }) => {
  const page = await visit('grethe', SMALL_PHONE);
  const day = button(page, /^Friday 15 January, \d free/);
  const widthOf = async (target) => (await target.boundingBox()).width;
  await tab(page, 'Bookings').click();
  expect(await widthOf(day)).toBeGreaterThanOrEqual(44);
  await button(page, 'Show the month').click();
  expect(await widthOf(day)).toBeGreaterThanOrEqual(44);

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(day.getByText(/free/)).toHaveCSS('font-size', '26px');
  await expect(tab(page, 'Home').getByText('Home')).toHaveCSS('font-size', '26px');
});

/** Moves the focus until the target has it, then presses the key. */
async function tabTo(page, target, key = 'Enter', move = 'Tab') {
  await expect(target).toBeEnabled();
  const wanted = await target.elementHandle();
  for (let presses = 0; presses < 120; presses++) {
    if (await wanted.evaluate((element) => element === document.activeElement))
      return key && page.keyboard.press(key);
    await page.keyboard.press(move);
  }
  throw new Error(`Tab never reaches ${target}`);
}

test('arrow keys move in a group of choices, and a new screen takes the focus', async ({ visit }) => {
  const page = await visit('ole', DESKTOP);
  await tabTo(page, button(page, /to sign/));
  await expect(page.locator(':focus').getByRole('heading', { level: 1 })).toHaveText('Sign');

  await tab(page, 'Bookings').click();
  const choices = page.getByRole('radio');
  await choices.first().press('ArrowRight');
  await expect(choices.nth(1)).toBeChecked();
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await expect(choices.last()).toBeChecked();
  await expect(choices.last()).toBeFocused();
});

test('booking, approving and signing take the keyboard alone, and their wide layouts pass the audit', async ({
  visit,
}) => {
  const page = await visit('ole', DESKTOP);
  const audit = await auditor(page);
  const dialog = page.getByRole('dialog');
  const link = (name) => page.getByRole('link', { name });

  await tabTo(page, link('Bookings'));
  await tabTo(page, page.getByRole('radio', { name: 'Tørretumbler' }), 'Space');
  await tabTo(page, button(page, /, Free$/).first());
  await tabTo(page, button(dialog, 'Book'));
  await expect(text(page, 'Booked: Tørretumbler')).toBeVisible();
  expect(await audit()).toEqual([]);

  await tabTo(page, link(/^Invoices/), 'Enter', 'Shift+Tab');
  await tabTo(page, button(page, /Tagfirmaet/));
  await expect(drawnPage(page)).toBeVisible();
  expect(await audit()).toEqual([]);
  await tabTo(page, button(page, 'Approve'));
  await tabTo(page, button(dialog, 'Approve'));
  await expect(text(page, 'You approved Tagfirmaet A/S')).toBeVisible();

  await tabTo(page, link(/^Sign/));
  await tabTo(page, button(page, /Referat af bestyrelsesmøde/));
  await tabTo(page, field(page, 'Your full name'), 'ControlOrMeta+a');
  await page.keyboard.type('Ole Vik');
  await tabTo(page, page.getByRole('checkbox', { name: /I sign/ }), 'Space');
  expect(await audit()).toEqual([]);
  await tabTo(page, button(page, 'Sign'));
  await expect(text(page, 'You have signed').first()).toBeVisible();
});
