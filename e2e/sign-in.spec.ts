import { button, DESKTOP, expect, field, signInByMail, tab, test, text } from './support/fixtures';

const title = (page) => page.getByRole('heading', { level: 1 });

test('Acceptance check 1: Invitation', async ({ server, open }) => {
  const house = await server.building();
  const admin = await open(house.administrator, '/', { viewport: DESKTOP });
  await button(admin, /Add the units/).click();
  await field(admin, 'Units, one on each line').fill('10A\n\n 2B \n2b\nSøgade 4, st. tv\n');
  await expect(text(admin, '3 new units: 10A · 2B · Søgade 4, st. tv')).toBeVisible();
  await button(admin, 'Add units').click();
  await button(admin, /Invite the residents/).click();
  await field(admin, 'E-mail').fill('Grethe.Hansen@Example.dk ');
  await button(admin, 'Unit: No unit').click();
  await admin.getByRole('radio', { name: '2B' }).click();
  await button(admin, 'Send invitation').click();
  await expect(text(admin, 'Invitation sent to grethe.hansen@example.dk')).toBeVisible();
  await expect(field(admin, 'E-mail')).toHaveValue('');

  const grethe = await open(undefined);
  await signInByMail(grethe, server, 'grethe.hansen@example.dk');
  await field(grethe, 'Full name').fill('Grethe Hansen');
  await button(grethe, 'Continue').click();
  await expect(title(grethe)).toHaveText('A/B Søgården');
  await expect(text(grethe, '2B · Resident')).toBeVisible();
  await expect(grethe).toHaveURL(`/p/${house.id}/home`);
  const { items } = await house.administrator.ok.get(`${house.path}/members`);
  expect(items).toContainEqual(expect.objectContaining({ display_name: 'Grethe Hansen', status: 'active' }));
});

test('a wrong code keeps what was typed, and someone uninvited is told what to do', async ({
  server,
  open,
}) => {
  const { email } = await server.signIn();
  const page = await open(undefined);
  await field(page, 'Your e-mail').fill('grethe');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an e-mail address, such as name@example.dk.');
  await field(page, 'Your e-mail').fill(email);
  await button(page, 'Sign in').click();
  await field(page, 'Code').fill('1234 5678');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('The code is wrong or has expired.');
  await expect(field(page, 'Code')).toHaveValue('1234 5678');
  await field(page, 'Code').fill(await server.lastCode(email));
  await page.keyboard.press('Enter');
  await expect(
    text(page, 'You are not yet linked to a property. Ask your administrator for an invite.'),
  ).toBeVisible();
});

test('the picker shows each property once, and the language follows the profile', async ({
  server,
  open,
}) => {
  const [coop, rental] = [
    await server.building(),
    await server.building({ name: 'Havnehuset', type: 'rental' }),
  ];
  const jonas = await coop.add('board', '2B');
  await coop.add('resident', '3A', { person: jonas });
  await rental.add('resident', '1. th', { person: jonas });

  const page = await open(jonas);
  await expect(button(page, /A\/B Søgården/)).toHaveText(/2B · 3A · Board member/);
  await button(page, /Havnehuset/).click();
  await expect(title(page)).toHaveText('Havnehuset');
  await tab(page, 'More').click();
  await page.getByRole('radio', { name: 'Dansk' }).click();
  await button(page, 'Skift ejendom').click();
  await button(page, /A\/B Søgården/).click();
  await expect(page).toHaveURL(`/p/${coop.id}/home`);
  await page.goto('/');
  await expect(text(page, 'Venter på dig')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'da');
});

test('a Danish device starts in Danish', async ({ open }) => {
  await expect(button(await open(undefined, '/', { locale: 'da-DK' }), 'Log ind')).toBeVisible();
});

test('two tabs outlive an expired token, and sign out together', async ({ server, open }) => {
  const house = await server.building();
  const first = await open(await house.add('resident', '1A'));
  const second = await first.context().newPage();
  await second.goto('/');
  const pages = [first, second];
  for (const page of pages) await expect(text(page, 'Waiting for you')).toBeVisible();

  server.clock.advance(16 * 60_000);
  await Promise.all(
    pages.map(async (page) => {
      for (const [name, path] of [
        ['Board', 'posts'],
        ['Events', 'events'],
        ['Bookings', 'resources'],
      ]) {
        await Promise.all([
          page.waitForResponse((answer) => answer.url().includes(`/${path}`) && answer.ok()),
          tab(page, name).click(),
        ]);
      }
    }),
  );

  await tab(first, 'More').click();
  await button(first, 'Sign out').click();
  await button(first.getByRole('dialog'), 'Sign out').click();
  for (const page of pages) await expect(button(page, 'Sign in')).toBeVisible();
});

test('a browser that has lost its storage but kept its cookie stays signed in', async ({ server, open }) => {
  const page = await open(await (await server.building()).add('resident', '1A'));
  await expect(text(page, 'Waiting for you')).toBeVisible();
  await page.goto('/api/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await expect(text(page, 'Waiting for you')).toBeVisible();
});
