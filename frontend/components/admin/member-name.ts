import type { Member } from '@resident/contract/schemas';

/** Someone who has not signed in yet is known by their address. */
export const memberName = (member: Member): string => member.display_name || member.invited_email;
