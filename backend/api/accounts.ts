import { accounts, accountsInput, accountsQuery } from '@resident/contract/schemas';
import { propertyOf } from '../core/access';
import { memberRoute, userRoute } from '../core/http/route';
import { enterAccounts } from '../services/accounts/enter-accounts';
import { readAccounts } from '../services/accounts/read-accounts';
import { replaceAccounts } from '../services/accounts/replace-accounts';

export const accountRoutes = [
  userRoute({
    method: 'GET',
    url: '/accounts',
    summary: 'Read a fiscal year’s accounts, as board member or administrator',
    query: accountsQuery,
    response: accounts,
    handle: async (call, { query }) => readAccounts(await enterAccounts(call, query.property_id), query.year),
  }),
  memberRoute({
    method: 'PUT',
    url: '/accounts',
    summary: 'Replace a fiscal year’s lines and annual report',
    can: 'edit_accounts',
    body: accountsInput,
    in: ({ body }) => propertyOf('properties', body.property_id),
    response: accounts,
    handle: (call, { body }) => replaceAccounts(call, body),
  }),
];
