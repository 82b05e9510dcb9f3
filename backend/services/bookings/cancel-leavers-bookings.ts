import type { MemberCall } from '../../core/context';

export async function cancelLeaversBookings(
  _call: MemberCall,
  _leaver: { userId: string; unitId: string; unitEmptied: boolean },
): Promise<void> {}
