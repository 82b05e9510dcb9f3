import { contextOf } from '../backend/core/context';
import { seedDemo } from '../backend/demo';
import { startTestServer } from '../backend/test/support/server';
import { audit } from './support/audit';
import {
  button,
  DESKTOP,
  expect,
  field,
  PHONE,
  signedInState,
  test as base,
  text,
  webFolder,
} from './support/fixtures';

/** The demo's people and content, so that every screen is full. */
const test = base.extend({
  demo: [
    async ({}, provide) => {
      const server = await startTestServer({ webFolder });
      await seedDemo(contextOf(server.runtime));
      await server.db.updateTable('users').set({ locale: 'en' }).execute();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async visit({ demo, open }, provide) {
    await provide(async (name, screen, viewport = PHONE) => {
      const person = await demo.db
        .selectFrom('users')
        .select('id')
        .where('email', '=', `${name}@example.dk`)
        .executeTakeFirst();
      const { id } = await demo.db
        .selectFrom('properties')
        .select('id')
        .where('type', '=', 'coop')
        .executeTakeFirst();
      const storageState = await signedInState(demo, person);
      return open(undefined, `${demo.url}/p/${id}/${screen}`, { storageState, viewport });
    });
  },
});

const CLOSE = 'close';
const BACK = 'back';

/** Who, the first screen, then what they press. Each screen and dialog on the way is audited. */
const WALKS = [
  [
    'jonas',
    'home',
    /^More$/,
    /^Sign out$/,
    CLOSE,
    /^Delete account$/,
    CLOSE,
    /^Profile/,
    BACK,
    /^Switch property$/,
  ],
  ['jonas', 'bookings', /^Show the month$/, /^Festlokale$/, /, Free$/, CLOSE, /^My bookings/, /^Cancel$/],
  [
    'jonas',
    'invoices',
    /^History/,
    /^Export$/,
    CLOSE,
    /^Who approves$/,
    BACK,
    /^For me/,
    /Hansen VVS/,
    /Compare$/,
    CLOSE,
    /^Approve$/,
    CLOSE,
    /^Reject$/,
  ],
  [
    'jonas',
    'sign',
    /^Check a copy$/,
    CLOSE,
    /Fuldmagt/,
    /^Withdraw$/,
    CLOSE,
    BACK,
    /Referat af bestyrelsesmøde/,
    /^Decline$/,
  ],
  ['jonas', 'board', /^New post$/, BACK, /Nyt fra bestyrelsen/],
  ['jonas', 'events', /Arbejdsdag/, BACK, /^Create event$/, /^Pick in the calendar/, CLOSE, /^Pick a time/],
  [
    'anne',
    'documents',
    /^Upload$/,
    BACK,
    /Referat af bestyrelsesmøde/,
    /^Replace file$/,
    CLOSE,
    /^Send for signing$/,
  ],
  ['anne', 'resources', /Vaskemaskine 1/, /^Edit$/, BACK, /^Close for a period$/],
  ['anne', 'invoices/new'],
  ['anne', 'accounts', /^Edit accounts$/, /Vedligeholdelse/],
  ['anne', 'members', /^Invite$/, /^Unit: /, CLOSE, BACK, /Grethe/, /^Remove from/],
  ['anne', 'units', /^1A$/, CLOSE, /^Add units$/],
  ['anne', 'settings', /^Create another/],
  ['bent', 'contact', /Vandhanen i køkkenet/, /^Close request$/],
  ['jonas', 'contact/write/caretaker'],
];

const WIDE_WALKS = [
  ['jonas', 'home', /^Bookings$/, /^Invoices/, /Hansen VVS/, /^Sign\b/, /Referat af bestyrelsesmøde/],
];

function pressable(page, name) {
  const [first, ...others] = ['button', 'link', 'radio', 'tab'].map((role) => page.getByRole(role, { name }));
  return others.reduce((all, one) => all.or(one), first).first();
}

for (const [viewport, walks] of [
  [PHONE, WALKS],
  [DESKTOP, WIDE_WALKS],
]) {
  for (const [name, screen, ...steps] of walks) {
    test(`no axe finding and nothing clipped from ${screen}, at ${viewport.width} px`, async ({ visit }) => {
      test.slow();
      const page = await visit(name, screen, viewport);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      const findings = [];
      for (const step of [screen, ...steps]) {
        if (step === CLOSE) await page.keyboard.press('Escape');
        else if (step === BACK) await button(page, 'Back').click();
        else {
          if (step instanceof RegExp) await pressable(page, step).click();
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          findings.push(
            ...(await audit(page, { wide: viewport === DESKTOP })).map((finding) => `${step} ${finding}`),
          );
        }
      }
      expect(findings).toEqual([]);
    });
  }
}

test('no axe finding and nothing clipped on the way in', async ({ server, open }) => {
  const page = await open(undefined);
  await field(page, 'Your e-mail').fill('newcomer@example.dk');
  expect(await audit(page)).toEqual([]);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Code')).toBeVisible();
  expect(await audit(page)).toEqual([]);
  await field(page, 'Code').fill(await server.lastCode('newcomer@example.dk'));
  await button(page, 'Continue').click();
  await field(page, 'Full name').fill('Ny Beboer');
  expect(await audit(page)).toEqual([]);
  await button(page, 'Continue').click();
  await expect(text(page, 'You are not yet linked')).toBeVisible();
  expect(await audit(page)).toEqual([]);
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
  const page = await visit('ole', 'home', DESKTOP);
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
