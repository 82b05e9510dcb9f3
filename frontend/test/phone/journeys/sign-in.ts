import { Directory, Paths } from 'expo-file-system';
import { phone } from '../fakes/phone';
import { launchApp } from '../support/app';
import { field, moveIn, openTab, see, tap, until } from '../support/user';

test('names the server, signs in by code, stays signed in, and leaves nothing at sign-out', async () => {
  const { document } = await moveIn();
  await see(/2B/);
  expect([...phone.keychain.keys()].sort()).toEqual(['refresh_token', 'token']);
  for (const token of phone.keychain.values())
    expect([...phone.storage.values()].join()).not.toContain(token);

  // A token that has run out is exchanged unseen.
  phone.keychain.set('token', 'expired');
  await launchApp();
  await openTab('More');
  await tap(/Documents/);
  await tap(new RegExp(document.title));
  await see(`PDF ${document.sha256}`);
  await tap('Back');
  await openTab('More');
  await tap('Sign out');
  await tap('Sign out');

  await field('Your e-mail');
  await until(() => expect(phone.keychain.size).toBe(0));
  expect([...phone.storage.keys()]).toEqual(['session']);
  expect(new Directory(Paths.document).list()).toEqual([]);
});
