import type { MemberCall } from '../../core/context';

export const signaturesForHome = async (_call: MemberCall) => ({});
