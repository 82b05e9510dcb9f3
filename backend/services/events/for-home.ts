import type { MemberCall } from '../../core/context';

export const eventsForHome = async (_call: MemberCall) => ({});
