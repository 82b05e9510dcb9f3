import { beforeEach, expect, test } from 'vitest';
import { outcome } from '../support/client';
import { addResource, at } from '../support/laundry';
import { useServer } from '../support/use-server';

const server = useServer();
const friday = (time) => at('2027-01-15', time);
beforeEach(() => server.clock.set(at('2027-01-11', '09:00')));

async function staffedLaundry() {
  const house = await server.building();
  const [washer, anna, flatmate, caretaker] = await Promise.all([
    addResource(house, { max_future_bookings: 4 }),
    house.add('resident', '1A', { name: 'Anna', locale: 'da' }),
    house.add('resident', '1A', { name: 'Finn' }),
    house.add('caretaker'),
  ]);
  const mine = async (person, status = 'active') =>
    (await person.ok.get(`${house.path}/bookings?status=${status}`)).items;
  const notices = async (person) =>
    (await server.mailTo(person.email)).filter(({ subject }) => /Washer/.test(subject));
  return { house, admin: house.administrator, washer, anna, flatmate, caretaker, mine, notices };
}

test('staff see unit and name; a board member does not', async () => {
  const { house, washer, anna, caretaker } = await staffedLaundry();
  const board = await house.add('board', '2A');
  const { body } = await washer.book(anna, friday('08:00'));
  const holder = { unit_label: '1A', user_name: 'Anna' };
  expect((await washer.slots(caretaker, '2027-01-15'))[0]).toMatchObject({ ...holder, booking_id: body.id });
  expect((await caretaker.ok.get(`${washer.path}/bookings`)).items).toEqual([{ ...body, ...holder }]);
  expect(Object.keys((await washer.slots(board, '2027-01-15'))[0])).toEqual([
    'starts_at',
    'ends_at',
    'state',
  ]);
  expect(outcome(await board.get(`${washer.path}/bookings`))).toBe('403 forbidden');
});

test('a closure cancels the bookings it touches, tells each holder once, and can be lifted', async () => {
  const { house, washer, anna, flatmate, caretaker, mine, notices } = await staffedLaundry();
  for (const time of ['10:00', '12:00']) await washer.book(anna, friday(time));
  for (const time of ['08:00', '14:00']) await washer.book(flatmate, friday(time));
  expect(outcome(await washer.close(anna, friday('11:00'), friday('14:00')))).toBe('403 forbidden');
  const { body: closure } = await washer.close(caretaker, friday('11:00'), friday('14:00'), 'Ny pumpe');

  expect((await washer.states(anna, '2027-01-15')).slice(0, 5)).toEqual([
    'taken',
    'closed',
    'closed',
    'taken',
    'free',
  ]);
  expect((await washer.grid(anna)).closures).toEqual([closure]);
  expect(outcome(await washer.book(anna, friday('10:00')))).toBe('409 resource_closed');
  const cancelled = await mine(anna, 'cancelled');
  expect(cancelled.map((booking) => booking.cancel_reason)).toEqual(['Ny pumpe', 'Ny pumpe']);
  expect((await anna.ok.get(`${house.path}/home`)).cancelled_bookings).toEqual(cancelled);
  expect((await notices(anna)).map(({ text }) => text)).toEqual([
    expect.stringMatching(/lukket fredag 15\. januar kl\. 11\.00–14\.00[^]*Begrundelse: Ny pumpe/),
  ]);
  expect(await notices(flatmate)).toEqual([]);

  await caretaker.ok.delete(`/closures/${closure.id}`);
  expect(await mine(anna)).toEqual([]);
  expect(outcome(await washer.book(anna, friday('10:00')))).toBe('201');
});

test('a closure needs a reason and a period that is not over, and leaves finished bookings alone', async () => {
  const { admin, washer, anna } = await staffedLaundry();
  const fields = async (...period) => Object.keys((await washer.close(admin, ...period)).body.fields);
  expect(await fields(friday('10:00'), friday('10:00'))).toEqual(['ends_at']);
  expect(await fields(friday('10:00'), friday('12:00'), '  ')).toEqual(['reason']);
  const ids = [];
  for (const time of ['08:00', '10:00']) ids.push((await washer.book(anna, friday(time))).body.id);
  server.clock.set(friday('11:00'));
  expect(await fields(friday('08:00'), friday('11:00'))).toEqual(['ends_at']);
  await washer.close(admin, friday('00:00'), friday('23:00'));
  const rows = await server.db
    .selectFrom('bookings')
    .select('status')
    .where('id', 'in', ids)
    .orderBy('starts_at')
    .execute();
  expect(rows).toEqual([{ status: 'active' }, { status: 'cancelled' }]);
});

test('the administrator cancels any unfinished booking with a reason, but not through DELETE', async () => {
  const { admin, washer, anna, caretaker, mine, notices } = await staffedLaundry();
  const { body: finished } = await washer.book(anna, friday('08:00'));
  const { body: coming } = await washer.book(anna, friday('12:00'));
  server.clock.set(friday('11:00'));
  const revoke = (person, { id }, reason) => person.post(`/bookings/${id}/revoke`, { reason });
  expect(outcome(await admin.delete(`/bookings/${coming.id}`))).toBe('403 forbidden');
  expect(outcome(await revoke(caretaker, coming, 'Why not'))).toBe('403 forbidden');
  expect(outcome(await revoke(admin, coming, ' '))).toBe('400 invalid');
  expect(outcome(await revoke(admin, finished, 'Late'))).toBe('409 booking_over');

  const cancelled = { ...coming, status: 'cancelled', cancel_reason: 'Vandskade' };
  expect((await revoke(admin, coming, 'Vandskade')).body).toEqual(cancelled);
  expect((await revoke(admin, coming, 'Again')).body).toEqual(cancelled);
  expect(await mine(anna, 'cancelled')).toEqual([cancelled]);
  expect((await notices(anna)).map(({ text }) => text)).toEqual([expect.stringContaining('Vandskade')]);
});

test('a booking made for a unit is its members’ own, under the same limit and cut-off', async () => {
  const { house, admin, washer, anna, flatmate, caretaker, mine, notices } = await staffedLaundry();
  const unit = { unit_id: anna.unitId };
  expect(outcome(await washer.book(caretaker, friday('08:00'), unit))).toBe('403 forbidden');
  const { body } = await washer.book(admin, friday('08:00'), unit);
  expect([await mine(anna), await mine(flatmate), await mine(admin)]).toEqual([[body], [body], []]);
  expect((await notices(flatmate))[0].text).toContain('Friday 15 January, 08:00–10:00');
  expect(outcome(await flatmate.delete(`/bookings/${body.id}`))).toBe('204');
  expect(await mine(anna, 'cancelled')).toEqual([]);

  const noEmail = { unit_id: await house.unit('4B') };
  const answers = [];
  for (const time of ['08:00', '10:00', '12:00', '14:00', '16:00'])
    answers.push(await washer.book(admin, friday(time), noEmail));
  expect(answers.map(outcome)).toEqual(['201', '201', '201', '201', '409 limit']);
  expect((await washer.bookings())[0]).toMatchObject({ unit_label: '4B', user_name: null });
  server.clock.set(at('2027-01-14', '09:00'));
  expect(outcome(await admin.delete(`/bookings/${answers[0].body.id}`))).toBe('409 cutoff');
  expect(outcome(await admin.delete(`/bookings/${answers[1].body.id}`))).toBe('204');
});

test('leaving a unit cancels one’s own future bookings for it, and the unit’s go with the last to leave', async () => {
  const { house, admin, washer, anna, flatmate } = await staffedLaundry();
  const otherFlat = await house.add('resident', '2A', { person: anna });
  const unit = { unit_id: anna.unitId };
  await washer.book(anna, friday('08:00'), unit);
  await washer.book(anna, friday('10:00'), unit);
  await washer.book(flatmate, friday('12:00'));
  await washer.book(admin, friday('14:00'), unit);
  await washer.book(anna, friday('16:00'), { unit_id: otherFlat.unitId });
  server.clock.set(friday('09:00'));
  const left = async () => (await washer.bookings()).map((booking) => booking.starts_at);

  await admin.ok.delete(`/members/${anna.memberId}`);
  expect(await left()).toEqual(['08:00', '12:00', '14:00', '16:00'].map(friday));
  await flatmate.ok.delete('/me');
  expect(await left()).toEqual(['08:00', '16:00'].map(friday));
});
