import type { MemberCall } from '../../core/context';

export const postsForHome = async (_call: MemberCall) => ({});
