import { DAY, MINUTE } from '@resident/contract/time';
import { expect, test } from 'vitest';
import { outcome, tally } from '../support/client';
import { useServer } from '../support/use-server';

const server = useServer({ RATE_LIMIT: '50' });

test('a repeated key gets the first answer, also while the first is running, for a day', async () => {
  const { administrator, path } = await server.building();
  const add = (label) => administrator.post(`${path}/units`, { label }, { 'idempotency-key': 'one' });
  const answers = await Promise.all(Array.from({ length: 8 }, () => add('1A')));
  expect(tally(answers)).toEqual({ 201: 8 });
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect(outcome(await add('1B'))).toBe('409 key_reused');
  server.clock.advance(DAY + MINUTE);
  await server.runJobs();
  expect(outcome(await add('1B'))).toBe('201');
});

test('keys are per user', async () => {
  for (const name of ['One', 'Two']) {
    const { body } = await (
      await server.signIn()
    ).patch('/me', { display_name: name }, { 'idempotency-key': 'same' });
    expect(body.user.display_name).toBe(name);
  }
});

test('calls beyond the rate limit are refused until the next minute', async () => {
  server.clock.advance(MINUTE);
  const person = await server.signIn();
  const answers = await Promise.all(Array.from({ length: 53 }, () => person.get('/me')));
  expect(tally(answers)).toEqual({ 200: 50, '429 rate_limited': 3 });
  server.clock.advance(MINUTE);
  expect(outcome(await person.get('/me'))).toBe('200');
});

test('bad requests get a coded answer', async () => {
  const person = await server.signIn();
  expect(outcome(await person.get('/properties/not-an-id'))).toBe('404 not_found');
  expect(outcome(await person.get('/nothing'))).toBe('404 not_found');
  expect(outcome(await person.patch('/me', { display_name: 'x'.repeat(300_000) }))).toBe('413 too_large');
  expect((await person.patch('/me', { display_name: ' ', locale: 'sv' })).body.fields).toEqual({
    display_name: 'Fill in this field.',
    locale: 'Choose one of the options.',
  });
});

test('the OpenAPI document describes the calls', async () => {
  const { paths } = await server.anonymous.ok.get('/openapi.json');
  const { requestBody, responses } = paths['/properties/{id}/members'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'role']);
  expect(Object.keys(responses)).toEqual(['201', 'default']);
});
