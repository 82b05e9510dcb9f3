import { listOf, member, memberChange, newMember } from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { wholeList } from '../core/paging';
import { inviteMember, resendInvitation } from '../services/members/invite-member';
import { listMembers } from '../services/members/list-members';
import { removeMember, updateMember } from '../services/members/update-member';

export const memberRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/members',
    summary: 'List members and open invitations',
    can: 'manage_property',
    in: 'properties',
    response: listOf(member),
    handle: async (call) => wholeList(await listMembers(call)),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/members',
    summary: 'Invite someone by e-mail',
    can: 'manage_property',
    in: 'properties',
    exclusive: true,
    body: newMember,
    status: 201,
    response: member,
    handle: (call, { body }) => inviteMember(call, body),
  }),
  memberRoute({
    method: 'POST',
    url: '/members/:id/resend',
    summary: 'Send an invitation again',
    can: 'manage_property',
    in: 'memberships',
    handle: (call, { id }) => resendInvitation(call, id),
  }),
  memberRoute({
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Change a member’s role or unit',
    can: 'manage_property',
    in: 'memberships',
    exclusive: true,
    body: memberChange,
    response: member,
    handle: (call, { id, body }) => updateMember(call, id, body),
  }),
  memberRoute({
    method: 'DELETE',
    url: '/members/:id',
    summary: 'Remove a member or an invitation',
    can: 'manage_property',
    in: 'memberships',
    exclusive: true,
    handle: (call, { id }) => removeMember(call, id),
  }),
];
