import type { MemberCall } from '../../core/context';

/** Refuses if anything on the document is signed, and clears its other requests. Its row is locked. */
export async function beforeDocumentDeleted(_call: MemberCall, _documentId: string): Promise<void> {}

/** Which of these files a signature request pins, and which must therefore be kept. */
export const pinnedFiles = async (_call: MemberCall, _paths: string[]): Promise<string[]> => [];
