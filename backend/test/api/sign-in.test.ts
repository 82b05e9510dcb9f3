import { DAY, HOUR, MINUTE, SECOND } from '@resident/contract/time';
import { describe, expect, test } from 'vitest';
import { clientFor, outcome } from '../support/client';
import { useServer } from '../support/use-server';

const server = useServer();
const post = (path, body?, headers?) => server.anonymous.post(path, body, headers);
const me = (token) => clientFor(server.url, token).get('/me');

let serial = 0;
async function askForCode(email = `person${serial++}@example.dk`) {
  await server.anonymous.ok.post('/auth/code', { email });
  return { email, code: await server.lastCode(email) };
}
const signIn = async (extra?) => post('/auth/sign-in', { ...(await askForCode()), ...extra });

describe('codes', () => {
  test('an invitation is claimed whatever the letter case, and a code may be pasted with spaces', async () => {
    const house = await server.building();
    const invitation = {
      email: 'Mette.Hansen@Example.dk ',
      role: 'resident',
      unit_id: await house.unit('2B'),
    };
    await house.administrator.ok.post(`${house.path}/members`, invitation);
    const { email, code } = await askForCode('mette.hansen@example.dk');
    const { body } = await post('/auth/sign-in', { email, code: ` ${code.slice(0, 4)} ${code.slice(4)} ` });
    const mette = clientFor(server.url, body.token);
    await mette.ok.post('/invitations/claim');
    expect((await mette.ok.get('/me')).memberships).toMatchObject([{ status: 'active', unit_label: '2B' }]);
  });

  test('claiming ignores the address in the body', async () => {
    const house = await server.building();
    await house.administrator.ok.post(`${house.path}/members`, { email: 'chair@example.dk', role: 'board' });
    const stranger = await server.signIn();
    expect((await stranger.ok.post('/invitations/claim', { email: 'chair@example.dk' })).memberships).toEqual(
      [],
    );
  });

  test('a code works once, and is not stored', async () => {
    const attempt = await askForCode();
    expect(JSON.stringify(await server.db.selectFrom('sign_in_codes').selectAll().execute())).not.toContain(
      attempt.code,
    );
    expect(outcome(await post('/auth/sign-in', attempt))).toBe('200');
    expect(outcome(await post('/auth/sign-in', attempt))).toBe('401 wrong_code');
  });

  test('a code dies after ten minutes', async () => {
    const attempt = await askForCode();
    server.clock.advance(10 * MINUTE + SECOND);
    expect(outcome(await post('/auth/sign-in', attempt))).toBe('401 wrong_code');
  });

  test.each([
    [4, '200'],
    [5, '401 wrong_code'],
  ])('after %i wrong tries the right code gives %s', async (tries, expected) => {
    const attempt = await askForCode();
    const wrong = attempt.code === '00000000' ? '11111111' : '00000000';
    await Promise.all(
      Array.from({ length: tries }, () => post('/auth/sign-in', { ...attempt, code: wrong })),
    );
    expect(outcome(await post('/auth/sign-in', attempt))).toBe(expected);
  });

  test('an address gets five codes an hour', async () => {
    const ask = () => post('/auth/code', { email: 'eager@example.dk' });
    const answers = await Promise.all(Array.from({ length: 7 }, ask));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
    server.clock.advance(HOUR + SECOND);
    expect(outcome(await ask())).toBe('204');
  });

  test('mail and errors come in the language asked for', async () => {
    await post('/auth/code', { email: 'dansk@example.dk', locale: 'da' });
    expect((await server.mailTo('dansk@example.dk'))[0].text).toMatch(/^Din kode er \d{8}/);
    const { body } = await post('/auth/code', { email: 'dansk' }, { 'accept-language': 'da-DK,en;q=0.5' });
    expect(body).toMatchObject({
      code: 'invalid',
      fields: { email: 'Skriv en e-mailadresse, fx navn@eksempel.dk.' },
    });
  });

  test('the demo shortcut does not exist', async () => {
    expect(outcome(await post('/auth/demo', {}))).toBe('404 not_found');
  });
});

describe('tokens', () => {
  test('a session lasts 15 minutes, and a refresh token 90 idle days', async () => {
    const { body: first } = await signIn();
    server.clock.advance(15 * MINUTE + SECOND);
    expect(outcome(await me(first.token))).toBe('401 unauthenticated');
    server.clock.advance(89 * DAY);
    const { body: second } = await post('/auth/refresh', first);
    expect(outcome(await me(second.token))).toBe('200');
    server.clock.advance(90 * DAY + SECOND);
    expect(outcome(await post('/auth/refresh', second))).toBe('401 unauthenticated');
  });

  test('two tabs may refresh at once, but late reuse ends the sign-in', async () => {
    const { body: first } = await signIn();
    const tabs = await Promise.all([post('/auth/refresh', first), post('/auth/refresh', first)]);
    for (const tab of tabs) expect(outcome(await me(tab.body.token))).toBe('200');
    server.clock.advance(61 * SECOND);
    expect(outcome(await post('/auth/refresh', first))).toBe('401 unauthenticated');
    for (const tab of tabs) expect(outcome(await me(tab.body.token))).toBe('401 unauthenticated');
  });

  test('a refresh whose answer was lost can be repeated much later', async () => {
    const { body: first } = await signIn();
    await post('/auth/refresh', first, { 'idempotency-key': 'lost' });
    server.clock.advance(DAY);
    const { body: second } = await post('/auth/refresh', first, { 'idempotency-key': 'lost' });
    expect(outcome(await me(second.token))).toBe('200');
  });

  test('a browser gets its refresh token only as a cookie, and signs out with it', async () => {
    const { body, headers } = await signIn({ cookie: true });
    expect(Object.keys(body)).toEqual(['token']);
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
    const cookie = { cookie: headers.get('set-cookie').split(';')[0] };
    expect(Object.keys((await post('/auth/refresh', undefined, cookie)).body)).toEqual(['token']);
    await post('/auth/sign-out', undefined, cookie);
    expect(outcome(await me(body.token))).toBe('401 unauthenticated');
  });
});
