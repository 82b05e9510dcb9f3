import { phone } from '../fakes/phone';
import { launchApp, PLATFORM, setWindow, ui } from '../support/app';
import { backstage } from '../support/send';
import { find, followLink, see, signIn, tap, until } from '../support/user';

const [SIZE, width, height] = PLATFORM === 'ios' ? ['tablet', 1180, 820] : ['phone', 390, 844];

// A warning, a crash or text outside a Text on any of them fails the test.
test(`the administrator's screens open from links on a ${SIZE}`, async () => {
  const house = await backstage('building');
  const { post, event, thread } = await backstage('furnish', house);
  phone.server = house.url;
  await launchApp();
  ui.act(() => setWindow(width, height));
  await signIn(house, house.administrator);
  await see('Yard party');

  async function visit(path, words) {
    followLink(`resident://p/${house.id}/${path}`);
    await see(words);
  }
  await visit(`board/${post.id}`, 'No comments yet.');
  await visit(`events/${event.id}`, 'Join');
  await visit('events/new', 'Create event');
  await tap(/^Pick in the calendar/);
  await find('button', 'Next month');
  await tap('Close');
  await visit(`contact/${thread.id}`, 'By the bicycle shed.');
  await visit('accounts/2026', /^5\.000,00/);
  await see('Heating');
  await visit('accounts/2026/report', /^PDF /);
  await visit('accounts/2026/edit', 'Rent');
  await visit('bookings', 'Washer');
  await visit(`resources/${house.washer.id}`, 'Nobody has a coming booking.');
  await visit(`resources/${house.washer.id}/edit`, /slots a day/);
  await visit('invoices/new', 'Amount including VAT');
  await visit('invoices/board', /The board is/);
  await visit('documents/new', 'Who may see it?');
  await visit(`sign/new?document=${house.document.id}`, 'Who is to sign?');
  await visit('members', 'Jonas Berg');
  await visit('units', '3A');
  await visit('profile', 'Phone (optional)');

  await visit(`documents/${house.document.id}`, `PDF ${house.document.sha256}`);
  await tap('Share');
  await until(() => expect(phone.shared).toEqual([expect.stringMatching(/^file:.*\.pdf$/)]));
});
