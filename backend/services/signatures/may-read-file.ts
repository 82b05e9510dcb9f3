import type { MemberCall } from '../../core/context';

export const mayReadSignedFile = async (_call: MemberCall, _path: string) => false;
