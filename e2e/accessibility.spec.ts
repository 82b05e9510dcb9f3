import { audit, SMALL_PHONE } from './support/audit';
import { test } from './support/demo';
import { button, DESKTOP, expect, field, text } from './support/fixtures';
import { walk } from './support/walk';
import { ADMINISTRATOR, BOARD_MEMBER, wayIn, WIDE } from './support/walks';

// One worker, so that the demo is made once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

for (const [what, name, viewport, steps] of [
  ['a board member’s screens and dialogs', 'jonas', SMALL_PHONE, BOARD_MEMBER],
  ['an administrator’s screens and dialogs', 'anne', SMALL_PHONE, ADMINISTRATOR],
  ['the wide layouts', 'jonas', DESKTOP, WIDE],
]) {
  test(`no axe finding and nothing clipped on ${what}`, async ({ visit }) => {
    expect(await walk(await visit(name, viewport), steps, audit)).toEqual([]);
  });
}

test('no axe finding and nothing clipped on the way in', async ({ server, open }) => {
  const page = await open(undefined, '/', { viewport: SMALL_PHONE });
  expect(await walk(page, wayIn(server, 'newcomer@example.dk'), audit)).toEqual([]);
  await expect(text(page, 'You are not yet linked')).toBeVisible();
});

/** Presses Tab until the target has the focus, then the key. */
async function tabTo(page, target, key = 'Enter') {
  await expect(target).toBeEnabled();
  for (let presses = 0; presses < 120; presses++) {
    if (await target.evaluate((element) => element === document.activeElement))
      return key && page.keyboard.press(key);
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${target}`);
}

test('booking, approving and signing take the keyboard alone', async ({ visit }) => {
  const page = await visit('ole', DESKTOP);
  const dialog = page.getByRole('dialog');
  const link = (name) => page.getByRole('link', { name });

  await tabTo(page, link('Bookings'));
  await tabTo(page, page.getByRole('radio', { name: 'Tørretumbler' }), 'Space');
  await tabTo(page, button(page, /, Free$/).last());
  await tabTo(page, button(dialog, 'Book'));
  await expect(text(page, 'Booked: Tørretumbler')).toBeVisible();

  await tabTo(page, link(/^Invoices/));
  await tabTo(page, button(page, /Tagfirmaet/));
  await tabTo(page, button(page, 'Approve'));
  await tabTo(page, button(dialog, 'Approve'));
  await expect(text(page, 'You approved Tagfirmaet A/S')).toBeVisible();

  await tabTo(page, link(/^Sign/));
  await tabTo(page, button(page, /Referat af bestyrelsesmøde/));
  await tabTo(page, field(page, 'Your full name'), 'ControlOrMeta+a');
  await page.keyboard.type('Ole Vik');
  await tabTo(page, page.getByRole('checkbox', { name: /I sign/ }), 'Space');
  await tabTo(page, button(page, 'Sign'));
  await expect(text(page, 'You have signed').first()).toBeVisible();
});
