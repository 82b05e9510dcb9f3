import type { MemberCall } from '../../core/context';

export const bookingsForHome = async (_call: MemberCall) => ({});
export const hasResources = async (_call: MemberCall) => false;
