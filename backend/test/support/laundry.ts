import { instantAt, minutesOf } from '@resident/contract/time';

export const WASHER = {
  name: 'Washer',
  slot_minutes: 120,
  open_from: '08:00',
  open_to: '22:00',
  max_future_bookings: 2,
  cancel_cutoff_hours: 24,
};

/** A Copenhagen wall-clock time, such as `at('2027-01-15', '10:00')`, as the API writes it. */
export const at = (date, time) => instantAt(date, minutesOf(time)).toISOString();

/** Adds a resource to a building, with the calls that concern it. */
export async function addResource(house, settings = {}) {
  const { id } = await house.administrator.ok.post(`${house.path}/resources`, { ...WASHER, ...settings });
  const path = `/resources/${id}`;
  const grid = (person, query = '') => person.ok.get(`${path}/slots${query}`);
  const slots = async (person, date) => (await grid(person)).days.find((day) => day.date === date).slots;
  return {
    id,
    path,
    grid,
    slots,
    states: async (person, date) => (await slots(person, date)).map((slot) => slot.state),
    book: (person, starts_at, extra = {}, headers?) =>
      person.post('/bookings', { resource_id: id, starts_at, ...extra }, headers),
    close: (person, starts_at, ends_at, reason = 'Repair') =>
      person.post(`${path}/closures`, { starts_at, ends_at, reason }),
    bookings: async () => (await house.administrator.ok.get(`${path}/bookings`)).items,
  };
}
