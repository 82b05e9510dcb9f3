import type { MemberCall } from '../../core/context';

export const mayReadContactPhoto = async (_call: MemberCall, _path: string) => false;
