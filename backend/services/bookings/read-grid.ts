/** The busiest read: one query, and JSON joined from ready-made pieces, to the shape of `slotGrid`. */
import type { Closure } from '@resident/contract/schemas';
import { overlaps, periodOf, type Hours } from '@resident/contract/slots';
import { dateOf, SECOND } from '@resident/contract/time';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { RawJson } from '../../core/http/route';
import { activeDuring, heldBy, holderName, unitLabel } from './conditions';
import { FREE, windowOf, type WindowSlot } from './slot-window';

/** Start and end in seconds. Details come only with the bookings of the caller's units, or for staff. */
type Booked = [start: number, end: number, details: Details | null];

interface Details {
  id: string;
  unit_id: string;
  held: boolean;
  holder: { unit_label: string; user_name: string | null } | null;
}

interface State extends Hours {
  active: boolean;
  booked: Booked[];
  closures: Closure[];
}

async function readState(call: MemberCall, id: string): Promise<State> {
  const details = (holder: unknown) =>
    sql`json_build_object('id', bookings.id, 'unit_id', unit_id, 'held', ${heldBy(call)}, 'holder', ${holder})`;
  const shown = call.can('oversee_bookings')
    ? details(sql`json_build_object('unit_label', ${unitLabel}, 'user_name', ${holderName})`)
    : sql`case when unit_id = any(${call.unitIds}) then ${details(sql`null`)} end`;
  const now = call.now.toISOString();
  const { rows } = await sql<{ state: State }>`
    select json_build_object(
      'slot_minutes', slot_minutes, 'active', active,
      'open_from', left(open_from::text, 5), 'open_to', left(open_to::text, 5),
      'booked', array(
        select json_build_array(date_part('epoch', starts_at), date_part('epoch', ends_at), ${shown})
        from bookings where ${activeDuring(id, now)} order by starts_at),
      'closures', array(
        select json_build_object(
          'id', id, 'resource_id', resource_id, 'starts_at', starts_at, 'ends_at', ends_at, 'reason', reason)
        from closures where resource_id = resources.id and ends_at > ${now} order by starts_at)) as state
    from resources where id = ${id}`.execute(call.db);
  if (!rows[0]) throw notFound();
  return rows[0].state;
}

const [PAST, TAKEN, CLOSED] = [Buffer.from('"past"}'), Buffer.from('"taken"}'), Buffer.from('"closed"}')];
const END = Buffer.from('}');

/** A booking that no longer matches a slot makes those it overlaps taken, also for its holder. */
function bookedTail(slot: WindowSlot, [start, end, details]: Booked): Buffer {
  const mine = details?.held && start * SECOND === slot.start && end * SECOND === slot.end;
  if (!details || !(mine || details.holder)) return TAKEN;
  const fields = JSON.stringify({ booking_id: details.id, ...details.holder });
  return Buffer.from(`"${mine ? 'mine' : 'taken'}",${fields.slice(1)}`);
}

/** Gives the rest of each slot's JSON. Slots must be asked for in order: it walks the bookings once. */
function tailWriter({ active, booked, closures }: State, now: number): (slot: WindowSlot) => Buffer {
  const closed = closures.map((closure) => ({ id: closure.id, ...periodOf(closure) }));
  let next = 0;
  return (slot) => {
    if (slot.end <= now) return PAST;
    let booking = booked[next];
    while (booking && booking[1] * SECOND <= slot.start) booking = booked[++next];
    if (booking && booking[0] * SECOND < slot.end) return bookedTail(slot, booking);
    if (slot.start <= now) return PAST;
    const closure = closed.length > 0 && closed.find((period) => overlaps(period, slot));
    if (closure) return Buffer.from(`"closed","closure_id":"${closure.id}"}`);
    return active ? FREE : CLOSED;
  };
}

/** The array of days, after its opening bracket. As bytes, since text would be copied, measured and encoded. */
function writeDays(state: State, now: number, from: string): Buffer[] {
  const today = dateOf(now);
  const { days, json } = windowOf(state, today);
  const shown = days.filter(
    ({ date, slots }) => date >= from && (date >= today || slots.some((slot) => slot.start > now)),
  );
  const tailOf = tailWriter(state, now);
  const pieces: Buffer[] = [];
  let copied = shown[0]?.at ?? json.length - 1;
  for (const { slots } of shown) {
    for (const slot of slots) {
      const tail = tailOf(slot);
      if (tail === FREE) continue;
      pieces.push(json.subarray(copied, slot.at), tail);
      copied = slot.at + FREE.length;
    }
  }
  pieces.push(json.subarray(copied));
  return pieces;
}

export async function readGrid(call: MemberCall, id: string, from = ''): Promise<RawJson> {
  const state = await readState(call, id);
  const now = call.now.getTime();
  const quota = call.unitIds.map((unit_id) => ({
    unit_id,
    used: state.booked.filter(([start, , details]) => details?.unit_id === unit_id && start * SECOND > now)
      .length,
  }));
  const closures = state.closures.map((closure) => ({
    ...closure,
    starts_at: new Date(closure.starts_at),
    ends_at: new Date(closure.ends_at),
  }));
  const start = Buffer.from(`${JSON.stringify({ now: call.now, quota, closures }).slice(0, -1)},"days":[`);
  return new RawJson(Buffer.concat([start, ...writeDays(state, now, from), END]));
}
