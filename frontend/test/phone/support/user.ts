/** What someone holding the phone does and sees. */
import { phone } from '../fakes/phone';
import { launchApp, ui } from './app';
import { backstage } from './send';

/** A browser draws text outside a `Text`; a phone does not. */
function noteLooseText(node, parent?) {
  if (Array.isArray(node)) node.forEach((child) => noteLooseText(child, parent));
  else if (typeof node === 'string' && parent !== 'Text') phone.faults.push(`Text outside a Text: ${node}`);
  else if (node?.children) noteLooseText(node.children, node.type);
}

const measured = new WeakSet();

/** Nothing is laid out here, so each view that asks for its size is told of one, once. */
function reportSizes() {
  for (const view of ui.screen.root?.findAll(({ type, props }) => type === 'View' && props.onLayout) ?? []) {
    if (measured.has(view)) continue;
    measured.add(view);
    const layout = { x: 0, y: 0, width: 390, height: 800 };
    ui.act(() => void view.props.onLayout({ nativeEvent: { layout }, persist: () => undefined }));
  }
}

/** A dialog covers all that is under it. */
function inView() {
  reportSizes();
  noteLooseText(ui.screen.toJSON());
  const dialog = ui.screen.root?.findAll(({ type }) => type === 'Modal').at(-1);
  return dialog ? ui.within(dialog) : ui.screen;
}

/** All the words in view, which say more about a failure than the whole tree does. */
const wordsInView = () =>
  inView()
    .queryAllByText(/./)
    .map(({ children }) => children.join(''))
    .join(' | ');

export const until = (check) =>
  ui.waitFor(check, {
    interval: 100,
    onTimeout: ({ message }) => new Error(`${message.split('\n\n')[0]}\nIn view: ${wordsInView()}`),
  });
export const see = (words) => until(() => inView().getAllByText(words)[0]);
export const isShown = (words) => inView().queryAllByText(words).length > 0;
export const find = (role, name, state?) => until(() => inView().getAllByRole(role, { name, ...state })[0]);
export const field = (label) => until(() => inView().getByLabelText(label));

export const tap = async (name, role = 'button') =>
  ui.fireEvent.press(await find(role, name, { disabled: false }));
export const openTab = (name) => tap(name, 'link');
export const type = async (label, text) => ui.fireEvent.changeText(await field(label), text);

/** Android's back button. False if the app leaves it to the system, which closes the app. */
export function pressBack() {
  let handled;
  ui.act(() => void (handled = [...phone.onBack].reverse().some((listener) => listener())));
  return handled;
}

export function pullToRefresh() {
  const list = ui.screen.root
    .findAll(({ type, props }) => type === 'RCTScrollView' && props.refreshControl)
    .find((view) => !ui.isHiddenFromAccessibility(view));
  ui.act(() => list.props.refreshControl.props.onRefresh());
}

/** A `resident://` link, tapped while the app is running. */
export function followLink(url) {
  const { calls } = require('react-native').Linking.addEventListener.mock;
  ui.act(() => void calls.at(-1)[1]({ url }));
}

export async function signIn(house, person = house.mette) {
  await type('Your building’s web address', `${house.url}/p/${house.id}/home`);
  await tap('Continue');
  await type('Your e-mail', person.email);
  await tap('Sign in');
  await field('Code');
  await type('Code', await backstage('lastCode', person.email));
  await tap('Continue');
}

/** A new building, and the app just installed and signed in as Mette. */
export async function moveIn(linkIn = (_house) => null) {
  const house = await backstage('building');
  phone.server = house.url;
  await launchApp({ link: linkIn(house) });
  await signIn(house);
  return house;
}
