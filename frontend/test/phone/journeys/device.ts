import tokens from '../../../lib/tokens.json';
import { phone } from '../fakes/phone';
import { launchApp, PLATFORM, setWindow, ui } from '../support/app';
import { backstage } from '../support/send';
import {
  field,
  find,
  isShown,
  moveIn,
  openTab,
  pressBack,
  pullToRefresh,
  see,
  tap,
  type,
  until,
} from '../support/user';

function setKeyboard(change) {
  const name = `keyboard${PLATFORM === 'ios' ? 'Will' : 'Did'}${change}`;
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  ui.act(() => require('react-native').DeviceEventEmitter.emit(name, { endCoordinates }));
}

test('starts in the language and the colours of the phone', async () => {
  Object.assign(phone, { language: 'da-DK', scheme: 'dark' });
  await launchApp();
  expect((await see('Velkommen hjem')).props.style).toMatchObject({
    color: tokens.dark.ink.toLowerCase(),
    fontFamily: 'Inter',
  });
  expect((await field('Ejendommens webadresse')).props.style).toMatchObject({
    backgroundColor: tokens.dark.card.toLowerCase(),
    fontSize: 16,
  });
});

test('refreshes on a pull, makes room for the keyboard, and keeps what is typed when it is turned', async () => {
  const { neighbour, path } = await moveIn();
  await openTab('Board');
  await find('link', 'Board', { selected: true });
  await see('No posts yet. Start the conversation.');
  await backstage('api', neighbour, 'post', `${path}/posts`, { title: 'Lost keys', body: 'In the yard.' });
  pullToRefresh();
  await see('Lost keys');

  setKeyboard('Show');
  await until(() => expect(isShown('More')).toBe(false));
  setKeyboard('Hide');
  await see('More');

  await tap('New post');
  await type('Title', 'Half a thought');
  ui.act(() => setWindow(1180, 820));
  await find('link', /Invoices/);
  expect((await field('Title')).props.value).toBe('Half a thought');
});

if (PLATFORM === 'android') {
  test('the back button goes where the arrow goes, then to Home, then out', async () => {
    await moveIn();
    await openTab('Events');
    await openTab('More');
    await tap(/Invoices/);
    await tap(/Hansen VVS/);
    await find('button', 'Approve');

    expect(pressBack()).toBe(true);
    await see('History');
    expect(pressBack()).toBe(true);
    await see('Switch property');
    expect(pressBack()).toBe(true);
    await find('link', 'Home', { selected: true });
    expect(pressBack()).toBe(false);
  });
}
