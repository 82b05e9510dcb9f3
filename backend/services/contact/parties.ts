import type { ContactRole } from '@resident/contract/contact';
import type { MemberCall } from '../../core/context';

interface Parties {
  from_id: string;
  to_role: ContactRole;
}

export const isRecipient = ({ roles }: MemberCall, { to_role }: Parties): boolean => roles.includes(to_role);

/** A complaint about the caretaker is not for the caretaker's eyes: only the sender and the role written to see a thread. */
export const isParty = (call: MemberCall, request: Parties): boolean =>
  request.from_id === call.user.id || isRecipient(call, request);
