import { ZONE } from '@resident/contract/time';

const FORMAT_A_DATE = `new Intl.DateTimeFormat('da-DK', { timeZone: '${ZONE}', dateStyle: 'full' }).format(); close();`;

/**
 * The first date that a page formats makes the browser read its locale and time zone data, which takes a
 * phone a tenth of a second. A worker shares that data, and reads it while the page starts.
 */
export function readyDates(): void {
  new Worker(URL.createObjectURL(new Blob([FORMAT_A_DATE], { type: 'text/javascript' })));
}
