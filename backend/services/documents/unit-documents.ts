import type { MemberCall } from '../../core/context';

export async function sealUnitDocuments(_call: MemberCall, _unitId: string): Promise<void> {}
export const unitHasDocuments = async (_call: MemberCall, _unitId: string) => false;
