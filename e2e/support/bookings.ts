import { at } from '../../backend/test/support/laundry';

export const MONDAY = at('2027-01-11', '11:00');
export const friday = (time) => at('2027-01-15', time);

/** Opens a page whose clock starts where the server's stands. */
export async function openAt(server, open, person, address, options?) {
  const page = await open(person, 'about:blank', options);
  await page.clock.install({ time: server.clock.now() });
  await page.goto(address);
  return page;
}
