import type { MemberCall } from '../../core/context';

export async function endFutureAttendance(_call: MemberCall, _userId: string): Promise<void> {}
