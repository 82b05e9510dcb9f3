import type { MemberCall } from '../../core/context';

export async function withdrawAwaiting(_call: MemberCall, _userId: string): Promise<void> {}
