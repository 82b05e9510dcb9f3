import { formatMoment } from '@resident/contract/format';
import { dateOf } from '@resident/contract/time';
import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { Download } from '../../core/http/route';
import { linkTo } from '../../core/mail/queue';
import { readBooking } from './find-bookings';

const REMINDER_SECONDS = 30 * 60;
const CANCEL_BY = { da: 'Kan aflyses indtil', en: 'Can be cancelled until' };

export async function exportCalendar(call: MemberCall, id: string): Promise<Download> {
  const { locale, property } = call;
  const booking = await readBooking(call, id);
  if (!booking.held && !call.can('oversee_bookings')) throw new Refusal('forbidden');

  const calendar = ical({ prodId: { company: 'Resident', product: 'Bookings', language: locale } });
  calendar.createEvent({
    id: booking.id,
    stamp: call.now,
    start: new Date(booking.starts_at),
    end: new Date(booking.ends_at),
    summary: booking.resource_name,
    location: property.name,
    description: `${CANCEL_BY[locale]} ${formatMoment(booking.cancel_until, locale, 'weekday')}`,
    url: linkTo(call, property.id, 'bookings/mine'),
    status: booking.status === 'active' ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_SECONDS }],
  });
  return new Download({
    name: `${booking.resource_name} ${dateOf(booking.starts_at)}.ics`,
    type: 'text/calendar; charset=utf-8',
    body: calendar.toString(),
  });
}
