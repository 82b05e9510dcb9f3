import { formatSpan } from '@resident/contract/format';
import type { Locale } from '@resident/contract/locale';
import type { Booking, Closure } from '@resident/contract/schemas';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { linkTo, notify, type Letters } from '../../core/mail/queue';

type Held = Pick<Booking, 'user_id' | 'unit_id' | 'for_unit'>;

/** One letter to each person who holds any of the bookings. */
export async function tellHolders(call: MemberCall, bookings: Held[], letters: Letters): Promise<void> {
  if (bookings.length === 0) return;
  const unitIds = bookings.filter((booking) => booking.for_unit).map((booking) => booking.unit_id);
  const households = await call.db
    .selectFrom('memberships')
    .select('user_id')
    .where((eb) => eb('unit_id', '=', eb.fn.any(eb.val(unitIds))))
    .where('status', '=', sql.lit('active'))
    .execute();
  const holders = [...bookings.filter((booking) => !booking.for_unit), ...households];
  await notify(
    call,
    call.property.id,
    holders.flatMap((holder) => holder.user_id ?? []),
    letters,
  );
}

const when = (period: { starts_at: string; ends_at: string }, locale: Locale): string =>
  formatSpan(period.starts_at, period.ends_at, locale);

function compose(
  call: MemberCall,
  reason: string | null,
  words: Record<Locale, [subject: string, news: string]>,
): Letters {
  const link = linkTo(call, call.property.id, 'bookings/mine');
  const letter = (locale: Locale, why: string, where: string) => ({
    subject: `${call.property.name}: ${words[locale][0]}`,
    text: [words[locale][1], reason && `${why}: ${reason}`, `${where}:\n${link}`]
      .filter(Boolean)
      .join('\n\n'),
  });
  return {
    da: letter('da', 'Begrundelse', 'Se dine bookinger'),
    en: letter('en', 'Reason', 'See your bookings'),
  };
}

export const bookedForUnitLetters = (call: MemberCall, booking: Booking): Letters =>
  compose(call, null, {
    da: [
      `${booking.resource_name} er booket til din bolig`,
      `Administratoren har booket ${booking.resource_name} til din bolig ${when(booking, 'da')}.`,
    ],
    en: [
      `${booking.resource_name} is booked for your unit`,
      `The administrator has booked ${booking.resource_name} for your unit on ${when(booking, 'en')}.`,
    ],
  });

export const cancellationLetters = (call: MemberCall, booking: Booking): Letters =>
  compose(call, booking.cancel_reason, {
    da: [
      `Din booking af ${booking.resource_name} er aflyst`,
      `Administratoren har aflyst din booking af ${booking.resource_name} ${when(booking, 'da')}.`,
    ],
    en: [
      `Your booking of ${booking.resource_name} is cancelled`,
      `The administrator has cancelled your booking of ${booking.resource_name} on ${when(booking, 'en')}.`,
    ],
  });

export const closureLetters = (call: MemberCall, name: string, closure: Closure): Letters =>
  compose(call, closure.reason, {
    da: [
      `Din booking af ${name} er aflyst`,
      `${name} er lukket ${when(closure, 'da')}. Det, du har booket i den periode, er derfor aflyst.`,
    ],
    en: [
      `Your booking of ${name} is cancelled`,
      `${name} is closed on ${when(closure, 'en')}, so what you had booked in that period is cancelled.`,
    ],
  });
