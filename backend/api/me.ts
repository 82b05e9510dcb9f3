import { me, profileChange } from '@resident/contract/schemas';
import { userRoute } from '../core/http/route';
import { deleteAccount } from '../services/me/delete-account';
import { readMe } from '../services/me/read-me';
import { updateProfile } from '../services/me/update-profile';
import { claimInvitations } from '../services/members/claim-invitations';

export const meRoutes = [
  userRoute({
    method: 'POST',
    url: '/invitations/claim',
    summary: 'Activate the invitations sent to the caller’s own address',
    response: me,
    handle: claimInvitations,
  }),
  userRoute({
    method: 'GET',
    url: '/me',
    summary: 'The caller and their memberships',
    response: me,
    handle: readMe,
  }),
  userRoute({
    method: 'PATCH',
    url: '/me',
    summary: 'Change the profile',
    body: profileChange,
    response: me,
    handle: (call, { body }) => updateProfile(call, body),
  }),
  userRoute({ method: 'DELETE', url: '/me', summary: 'Delete the account', handle: deleteAccount }),
];
