import type { List, Member, MemberChange, NewMember } from '@resident/contract/schemas';
import { useProperty } from '@/lib/property';
import { useMembershipWrite } from './properties';
import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useMembers = () => useRead<List<Member>>(`${useProperty().path}/members`);

export function useInviteMember() {
  const { path } = useProperty();
  return useMembershipWrite((input: NewMember, send) => send<Member>('POST', `${path}/members`, input));
}

export const useUpdateMember = (id: string) =>
  useMembershipWrite((change: MemberChange, send) => send<Member>('PATCH', `/members/${id}`, change));

export const useRemoveMember = () =>
  useMembershipWrite((id: string, send) => send('DELETE', `/members/${id}`));

export const useResendInvitation = () =>
  useWrite((id: string, send) => send('POST', `/members/${id}/resend`));
