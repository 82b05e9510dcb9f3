import { randomUUID } from 'node:crypto';
import { addDays, dateOf } from '@resident/contract/time';
import { at, WASHER } from '../laundry';
import { on, onProperty } from './scene';

const soon = ({ server }, time) => at(addDays(dateOf(server.clock.now()), 3), time);
const settings = () => ({ ...WASHER, name: randomUUID(), max_future_bookings: 100 });

const resource = ({ house }) => house.administrator.ok.post(`${house.path}/resources`, settings());
const slot = async (scene) => ({
  resource_id: (await scene.record(resource)).id,
  starts_at: soon(scene, '10:00'),
});
const booking = async (scene) => scene.owner.ok.post('/bookings', await slot(scene));
const period = (scene) => ({
  starts_at: soon(scene, '14:00'),
  ends_at: soon(scene, '16:00'),
  reason: 'Repair',
});
const closure = async (scene) =>
  scene.caretaker.ok.post(`/resources/${(await scene.record(resource)).id}/closures`, period(scene));

export const bookingSamples = {
  'GET /properties/:id/resources': onProperty(),
  'POST /properties/:id/resources': ({ house }) => ({ id: house.id, body: settings() }),
  'PATCH /resources/:id': on(resource, { body: { slot_minutes: 60 } }),
  'GET /resources/:id/slots': on(resource),
  'GET /resources/:id/bookings': on(resource),
  'POST /resources/:id/closures': (scene) => on(resource, { body: period(scene) })(scene),
  'DELETE /closures/:id': on(closure),

  'POST /bookings': async (scene) => ({ body: await slot(scene) }),
  'POST /bookings (for the owner’s unit)': async (scene) => ({
    body: { ...(await slot(scene)), unit_id: scene.owner.unitId },
  }),
  'GET /properties/:id/bookings': onProperty(),
  'DELETE /bookings/:id': on(booking),
  'POST /bookings/:id/revoke': on(booking, { body: { reason: 'Repair' } }),
  'GET /bookings/:id/calendar.ics': on(booking),
};
