import { startTestServer } from '../backend/test/support/server';
import {
  button,
  DESKTOP,
  expect,
  field,
  savedLists,
  signInByMail,
  tab,
  test,
  text,
  webFolder,
} from './support/fixtures';

test('the set-up link survives sign-in and creates the first property', async ({ open }) => {
  const empty = await startTestServer({ webFolder });
  try {
    const page = await open(undefined, `${empty.url}/setup?key=${empty.config.setupKey}`);
    await signInByMail(page, empty, 'anne@example.dk');
    await field(page, 'Full name').fill('Anne Kjær');
    await button(page, 'Continue').click();
    await field(page, 'Name of the property').fill('E/F Åhusene');
    await button(page, 'Create property').click();
    await expect(page.getByRole('alert')).toHaveText('Choose one of the options.');
    await page.getByRole('radio', { name: /Owner association/ }).click();
    await button(page, 'Create property').click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('E/F Åhusene');
    await expect(button(page, /Add the units/)).toBeVisible();
    await page.close();
  } finally {
    await empty.stop();
  }
});

test('inviting to an occupied unit asks first, and those who are taken over lose the property', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const leaver = await open(await house.add('resident', '1A', { name: 'Sara Lund' }));
  await expect(text(leaver, 'Waiting for you')).toBeVisible();
  await savedLists(leaver).toContain(house.id);
  await leaver.context().setOffline(true);
  await tab(leaver, 'Board').click();

  const admin = await open(house.administrator, `/p/${house.id}/members/new`);
  await field(admin, 'E-mail').fill('buyer@example.dk');
  await button(admin, 'Unit: No unit').click();
  await admin.getByRole('radio', { name: '1A' }).click();
  await expect(text(admin, 'Already in this unit: Sara Lund')).toBeVisible();
  await button(admin, 'Send invitation').click();
  await expect(admin.getByRole('alert')).toContainText('Choose whether the new member joins');
  await admin.getByRole('radio', { name: /Takes over/ }).click();
  await button(admin, 'Send invitation').click();
  await expect(text(admin, 'Invitation sent')).toBeVisible();

  await leaver.context().setOffline(false);
  await expect(text(leaver, 'You are not yet linked to a property.')).toBeVisible();
  await savedLists(leaver).not.toContain(house.id);
});

test('a member’s role is changed, and the member removed', async ({ server, open }) => {
  const house = await server.building();
  await house.add('resident', '1A', { name: 'Ole Vik' });
  const page = await open(house.administrator, `/p/${house.id}/members`);
  await button(page, /Ole Vik/).click();
  await page.getByRole('radio', { name: 'Board member' }).click();
  await button(page, 'Save').click();
  await button(page, /Ole Vik 1A · Board member/).click();
  await button(page, 'Remove from the property').click();
  await button(page, 'Remove').click();
  await expect(text(page, '1 member')).toBeVisible();
});

test('a list of 1,000 members scrolls without mounting every row', async ({ server, open }) => {
  const house = await server.building();
  const invitations = Array.from({ length: 1000 }, (_, index) => ({
    property_id: house.id,
    role: 'resident',
    status: 'invited',
    invited_email: `nr${index + 1}@example.dk`,
    invited_at: new Date(),
  }));
  await server.db.insertInto('memberships').values(invitations).execute();
  const page = await open(house.administrator, `/p/${house.id}/members`);
  await text(page, 'nr1@example.dk').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(text(page, 'nr1000@example.dk')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByText(/@example\.dk/).count()).toBeLessThan(100);
});

test('the profile is saved, and the account can be deleted', async ({ server, open }) => {
  const house = await server.building();
  const sara = await house.add('resident', '1A');
  const page = await open(sara, `/p/${house.id}/profile`);
  await field(page, 'Phone (optional)').fill('20 12 34 56');
  await page.getByRole('checkbox', { name: /Send me notices/ }).click();
  await button(page, 'Save').click();
  await button(page, 'Delete account').click();
  expect((await sara.ok.get('/me')).user).toMatchObject({ phone: '20 12 34 56', notifications: false });
  await expect(page.getByRole('dialog')).toContainText('Signatures and invoice decisions keep the name');
  await button(page.getByRole('dialog'), 'Delete account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await sara.get('/me')).status).toBe(401);
});

test('Acceptance check 12: Rental property', async ({ server, open }) => {
  const [rental, coop] = [await server.building({ type: 'rental' }), await server.building()];
  const entries = (page) =>
    page.getByRole('main').getByRole('button', { name: /^(Documents|Invoices|Accounts)/ });

  for (const person of [await rental.add('resident', '1A'), rental.administrator]) {
    const page = await open(person, '/', { viewport: DESKTOP });
    await expect(text(page, 'Documents to sign')).toBeVisible();
    await expect(page.getByText(/invoice|accounts/i)).toHaveCount(0);
    await tab(page, 'More').click();
    await expect(entries(page)).toHaveText([/Documents/]);
    for (const screen of ['invoices', 'invoices/new', 'accounts']) {
      await page.goto(`/p/${rental.id}/${screen}`);
      await expect(text(page, 'Waiting for you')).toBeVisible();
    }
  }
  const inviting = await open(rental.administrator, `/p/${rental.id}/members/new`);
  await expect(inviting.getByRole('radio')).toHaveText(['Resident', 'Administrator', 'Caretaker']);

  const boardMember = await open(await coop.add('board', '1A'));
  await expect(text(boardMember, 'Pending invoices')).toBeVisible();
  await tab(boardMember, 'More').click();
  await expect(entries(boardMember)).toHaveText([/Documents/, /Invoices/, /Accounts/]);
});
