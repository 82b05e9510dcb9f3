import { DAY } from '@resident/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { makePdf } from '../support/samples';
import { hashOf, replaceFile, sendForSigning, sign } from '../support/signing';
import { useServer } from '../support/use-server';

const server = useServer();

const step = fc.record({
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constant('sign') },
    {
      weight: 6,
      arbitrary: fc.constantFrom('sign wrongly', 'decline', 'withdraw', 'replace', 'restore', 'wait'),
    },
  ),
  who: fc.nat(2),
});

/** The rules, with no database: changes the model and gives the answer that a step should get. */
function expected(model, { action, who }) {
  const status = model.status;
  if (action === 'replace' || action === 'restore') return void (model.replaced = action === 'replace');
  if (action === 'wait')
    return void ((model.days += 7) >= 14 && status === 'open' && (model.status = 'expired'));
  if (action !== 'withdraw' && !model.answers[who]) return '404 not_found';
  if (status !== 'open') return '409 request_closed';
  if (action === 'withdraw') model.status = 'withdrawn';
  else if (model.answers[who] !== 'pending') return '409 already_decided';
  else if (action === 'decline') model.status = model.answers[who] = 'declined';
  else if (action === 'sign wrongly' || model.replaced) return '409 doc_changed';
  else model.answers[who] = 'signed';
  if (model.answers.every((answer) => answer === 'signed')) model.status = 'completed';
  return '200';
}

test('any order of steps gives the state that the rules say, and the timeline only grows', async () => {
  const house = await server.building();
  const people = [
    await house.add('board', '1A'),
    await house.add('board', '2A'),
    await house.add('resident', '3A'),
  ];
  const bytes = await makePdf();
  const reached = new Set();

  async function run(signerCount, steps) {
    const signers = people.slice(0, signerCount);
    server.clock.advance(0);
    const request = await sendForSigning(house, signers, { bytes });
    const model = { status: 'open', answers: signers.map(() => 'pending'), replaced: false, days: 0 };
    const actions = {
      sign: (person) => sign(person, request),
      'sign wrongly': (person) => sign(person, request, { sha256: hashOf('other') }),
      decline: (person) => person.post(`${request.path}/decline`),
      withdraw: () => house.administrator.post(`${request.path}/withdraw`),
      replace: async () => void (await replaceFile(house, request)),
      restore: async () => void (await replaceFile(house, request, bytes)),
      wait: () => server.clock.advance(7 * DAY),
    };
    let { events } = request;
    for (const next of steps) {
      const answer = await actions[next.action](people[next.who]);
      expect(answer && outcome(answer)).toBe(expected(model, next));
      if (answer?.status !== 200) continue;
      expect(answer.body.events.slice(0, events.length)).toEqual(events);
      events = answer.body.events;
    }

    const { status, signatures } = await house.administrator.ok.get(request.path);
    const answers = signers.map(({ id }) => signatures.find(({ signer_id }) => signer_id === id).status);
    expect({ status, answers }).toEqual({ status: model.status, answers: model.answers });
    reached.add(status);
  }

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 3 }), fc.array(step, { minLength: 3, maxLength: 9 }), run),
    {
      seed: 20270115,
      numRuns: 50,
    },
  );
  expect([...reached].sort()).toEqual(['completed', 'declined', 'expired', 'open', 'withdrawn']);
});
