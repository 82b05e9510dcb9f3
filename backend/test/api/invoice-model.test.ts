/** Random histories, played against the server and against the rules written as plainly as possible. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { APPROVE, decide, REJECT, withBoard, withdraw } from '../support/invoices';
import { useServer } from '../support/use-server';

const server = useServer();

const PEOPLE = 4;
/** Everyone is an administrator, so that anyone can be the uploader; seats on the board come and go. */
const move = (weight, kind) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: fc.nat(PEOPLE - 1), pick: fc.nat(2) }),
});
const history = fc.array(
  fc.noBias(
    fc.oneof(
      move(3, 'enter'),
      move(11, 'approve'),
      move(2, 'reject'),
      move(1, 'withdraw'),
      move(2, 'seat'),
      move(1, 'require'),
    ),
  ),
  { minLength: 25, maxLength: 40 },
);

function expectedAnswer(invoice, who, onBoard) {
  if (!onBoard) return '403 forbidden';
  if (invoice.status !== 'pending') return '409 invoice_closed';
  if (invoice.decisions.some((made) => made.who === who)) return '409 already_decided';
  if (invoice.uploader === who && invoice.required !== 1) return '409 own_invoice';
  return '201';
}

async function play(moves, people, reached) {
  const house = await withBoard(await server.building(), 0);
  const seats = [];
  for (const person of people) {
    await house.add('administrator', undefined, { person });
    seats.push((await house.add('board', undefined, { person })).memberId);
  }
  let required = 2;
  const invoices = [];

  for (const { kind, who, pick } of moves) {
    const person = people[who];
    const invoice = invoices.at(-1 - (pick % invoices.length));
    if (kind === 'require') {
      required = pick + 1;
      await person.ok.patch(house.path, { approvals_required: required });
    } else if (kind === 'seat') {
      if (seats[who]) await house.administrator.ok.delete(`/members/${seats[who]}`);
      seats[who] = seats[who] ? undefined : (await house.add('board', undefined, { person })).memberId;
    } else if (kind === 'enter' || !invoice) {
      const { id } = await house.enter({ amount_ore: 100 }, person);
      invoices.push({ id, uploader: who, required, status: 'pending', decisions: [] });
    } else if (kind === 'withdraw') {
      const pending = invoice.status === 'pending';
      expect(outcome(await withdraw(person, invoice))).toBe(pending ? '200' : '409 invoice_closed');
      if (pending) invoice.status = 'withdrawn';
    } else {
      const expected = expectedAnswer(invoice, who, seats[who]);
      expect(outcome(await decide(person, invoice, kind === 'approve' ? APPROVE : REJECT))).toBe(expected);
      reached.add(expected);
      if (expected !== '201') continue;
      invoice.decisions.push({ who, kind });
      if (kind === 'reject') invoice.status = 'rejected';
      else if (invoice.decisions.length === invoice.required) invoice.status = 'approved';
    }
  }

  const mayDecide = (invoice, who) => expectedAnswer(invoice, who, seats[who]) === '201';
  for (const invoice of invoices) {
    const { status, decisions } = invoice;
    const found = await house.read(invoice);
    const waiting = people.filter((_, who) => mayDecide(invoice, who)).map(({ id }) => id);
    reached.add(status);
    expect(found).toMatchObject({
      status,
      approvals_required: invoice.required,
      decisions: decisions.map(({ who, kind }) => ({ board_user_id: people[who].id, decision: kind })),
      too_few_deciders: status === 'pending' && decisions.length + waiting.length < invoice.required,
    });
    expect(found.waiting_for.map(({ id }) => id).sort()).toEqual(waiting.sort());
    expect(found.trail.map(({ step }) => step)).toEqual([
      'entered',
      ...decisions.filter(({ kind }) => kind === 'approve').map(() => 'approval'),
      ...(status === 'pending' ? [] : [status]),
    ]);
  }
  for (const [who, person] of people.entries()) {
    const { items } = await house.list({ status: 'for_me' }, person);
    expect(items).toMatchObject(
      invoices.filter((invoice) => mayDecide(invoice, who)).map(({ id }) => ({ id })),
    );
  }
  for (const status of ['pending', 'approved']) {
    const count = invoices.filter((invoice) => invoice.status === status).length;
    expect((await house.list({ status })).totals).toEqual({ count, amount_ore: count * 100 });
  }
}

test('decisions, role changes and withdrawals in any order follow the rules', async () => {
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.signIn()));
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(history, (moves) => play(moves, people, reached)),
    { seed: 4500, numRuns: 10, endOnFailure: true },
  );
  // Five answers to a decision and four statuses: the histories are varied enough to meet them all.
  expect(reached.size).toBe(9);
});
