import { format } from 'node:util';
import '../fakes/native-modules';
import { phone } from '../fakes/phone';
import { closeApp, resetPhone } from './app';

jest.mock('../../../global.css', () => ({}));

// Answers come from a real server, in their own time.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// Node has these, but the phones' engine, Hermes, cannot be counted on to.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'])
  delete Intl[name];
delete Array.prototype.toSorted;

for (const level of ['error', 'warn'])
  console[level] = (...parts) => void phone.faults.push(format(...parts));

beforeEach(resetPhone);

afterEach(() => {
  closeApp();
  expect(phone.faults.splice(0)).toEqual([]);
});
