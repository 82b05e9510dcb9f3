import type { Property, PropertyChange } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { recordChange } from './record-change';

export async function updateProperty(call: MemberCall, change: PropertyChange): Promise<Property> {
  const { db, property } = call;
  const { name = property.name, approvals_required = property.approvals_required } = change;
  if (approvals_required !== property.approvals_required) {
    await recordChange(call, {
      property_id: property.id,
      kind: 'approvals_required',
      old_value: property.approvals_required,
      new_value: approvals_required,
    });
  }
  return db
    .updateTable('properties')
    .set({ name, approvals_required })
    .where('id', '=', property.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
