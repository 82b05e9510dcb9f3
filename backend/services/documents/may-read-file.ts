import type { MemberCall } from '../../core/context';

export const mayReadDocumentFile = async (_call: MemberCall, _path: string) => false;
