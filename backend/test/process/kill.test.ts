import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { addDocument } from '../support/documents';
import { APPROVE, withBoard } from '../support/invoices';
import { addResource } from '../support/laundry';
import { makePdf } from '../support/samples';
import { sendForSigning } from '../support/signing';
import { createSite, sha256 } from './support/site';

const ROUNDS = 20;
const isCutOff = (error) => error instanceof TypeError && /fetch failed|terminated/.test(error.message);

test(`${ROUNDS} kills during bookings, decisions, signatures and uploads lose nothing that was acknowledged`, async () => {
  const site = await createSite();
  let server = await site.start();
  const house = await withBoard(await site.setUp(), 1);
  const { administrator } = house;
  const [member] = house.board;
  const resident = await house.add('resident', '1A');
  await administrator.ok.patch(house.path, { approvals_required: 1 });
  const washer = await addResource(house, {
    slot_minutes: 15,
    open_to: '08:00',
    max_future_bookings: 10_000,
  });
  const slots = (await washer.grid(resident)).days.slice(2).flatMap((day) => day.slots);

  /** The last write of each person, which is sent again with its key when its answer was lost. */
  const unanswered = new Set();
  async function write(person, route, body) {
    const key = randomUUID();
    const send = () => person.ok.post(route, body, { 'idempotency-key': key });
    unanswered.add(send);
    const answer = await send();
    unanswered.delete(send);
    return answer;
  }

  // Each does one piece of work, and gives the check that it is still there.
  const work = {
    async booking() {
      const { starts_at } = slots.shift();
      await write(resident, '/bookings', { resource_id: washer.id, starts_at });
      return (held) => expect(held).toContain(starts_at);
    },
    async decision() {
      const invoice = await house.enter();
      await write(member, `/invoices/${invoice.id}/decisions`, APPROVE);
      return async () =>
        expect(await house.read(invoice)).toMatchObject({ status: 'approved', decisions: [APPROVE] });
    },
    async signature() {
      const request = await sendForSigning(house, [resident]);
      await write(resident, `${request.path}/sign`, { typed_name: 'Søren Ærø', sha256: request.sha256 });
      const signed = { status: 'completed', signatures: [{ doc_sha256: request.sha256 }] };
      return async () => expect(await resident.ok.get(request.path)).toMatchObject(signed);
    },
    async upload() {
      const bytes = Buffer.concat([await makePdf(), Buffer.alloc(300_000, ' ')]);
      const hash = sha256(bytes);
      const { file_path } = await addDocument(house, { bytes });
      return async () => expect(sha256(await resident.ok.get(`/files/${file_path}`))).toBe(hash);
    },
  };

  const checks = [];
  for (let round = 0; round < ROUNDS; round++) {
    const done = new Set();
    const workers = Object.entries(work).map(async ([kind, doOne]) => {
      try {
        for (;;) {
          checks.push(await doOne());
          done.add(kind);
        }
      } catch (error) {
        if (!isCutOff(error)) throw error;
      }
    });
    const underWay = vi.waitUntil(() => done.size === workers.length, { timeout: 30_000, interval: 5 });
    await Promise.race([underWay, ...workers]);
    await sleep(round * 7);
    await server.stop('SIGKILL');
    await Promise.all(workers);

    server = await site.start();
    for (const send of unanswered) await send();
    unanswered.clear();
  }

  const { days } = await washer.grid(resident);
  const held = days
    .flatMap((day) => day.slots)
    .flatMap((slot) => (slot.state === 'mine' ? slot.starts_at : []));
  expect(checks.length).toBeGreaterThanOrEqual(ROUNDS * 4);
  for (const check of checks) await check(held);
}, 300_000);
