import { phone, setAirplaneMode } from '../fakes/phone';
import { launchApp } from '../support/app';
import { find, isShown, moveIn, openTab, see, tap, until } from '../support/user';

const BANNER = 'Offline – showing saved data';
const FREE_SLOT = /10:00–12:00, Free/;

test('Acceptance check 11: Offline', async () => {
  const { document } = await moveIn();
  async function openDocument() {
    await openTab('More');
    await tap(/Documents/);
    await tap(new RegExp(document.title));
    await see(`PDF ${document.sha256}`);
  }
  async function openNextWeek() {
    await openTab('Bookings');
    await tap('Next week');
  }

  await openNextWeek();
  await find('button', FREE_SLOT, { disabled: false });
  await openDocument();
  await until(() => expect(phone.storage.get('saved-lists')).toContain(`"/documents/${document.id}"`));

  setAirplaneMode(true);
  await launchApp();
  await openDocument();
  await see(BANNER);
  await tap('Back');
  await openNextWeek();
  await see(BANNER);
  await find('button', /10:00–12:00, Unknown/, { disabled: true });

  setAirplaneMode(false);
  await find('button', FREE_SLOT, { disabled: false });
  expect(isShown(BANNER)).toBe(false);
});
