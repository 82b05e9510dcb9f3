import type { MemberCall } from '../../core/context';

export const invoicesForHome = async (_call: MemberCall) => ({});
