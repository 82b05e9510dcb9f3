import { enter, propertyOf } from '../../core/access';
import type { MemberCall, UserCall } from '../../core/context';
import { invalid, notFound } from '../../core/errors';

/** Someone who has left their only property is still led to it, to be told so. */
async function onlyProperty({ db, user }: UserCall): Promise<string> {
  const held = await db
    .selectFrom('memberships')
    .select(['property_id', 'status'])
    .distinct()
    .where('user_id', '=', user.id)
    .execute();
  const active = held.filter(({ status }) => status === 'active');
  if (active.length > 1) throw invalid('property_id', 'property_ambiguous');
  const only = active[0] ?? held[0];
  if (!only) throw notFound();
  return only.property_id;
}

/** Admits the caller to the accounts of the property named, or of their only one. */
export async function enterAccounts(call: UserCall, propertyId?: string): Promise<MemberCall> {
  return enter(call, propertyOf('properties', propertyId ?? (await onlyProperty(call))), 'view_accounts');
}
