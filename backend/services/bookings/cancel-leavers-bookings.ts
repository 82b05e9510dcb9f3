import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { cancelWhere } from './cancel-booking';
import { futureOfUnit } from './conditions';

/** What the administrator booked for the unit is the household's, so it goes with the last of them. */
export async function cancelLeaversBookings(
  call: MemberCall,
  { userId, unitId, unitEmptied }: { userId: string; unitId: string; unitEmptied: boolean },
): Promise<void> {
  await cancelWhere(
    call,
    sql`${futureOfUnit(unitId, call.now)} and case when for_unit then ${unitEmptied} else user_id = ${userId} end`,
  );
}
