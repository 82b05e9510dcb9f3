/** A newcomer must not inherit the last household's papers. */
import type { PropertyDocument } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { readDocument } from './read-document';

/** Makes a unit's documents staff-only, once its last member has left. */
export async function sealUnitDocuments({ db }: MemberCall, unitId: string): Promise<void> {
  await db.updateTable('documents').set({ staff_only: true }).where('unit_id', '=', unitId).execute();
}

/** Lets whoever lives in the document's unit see it again. */
export async function shareDocument(call: MemberCall, id: string): Promise<PropertyDocument> {
  await call.db.updateTable('documents').set({ staff_only: false }).where('id', '=', id).execute();
  return readDocument(call, id);
}

/** Whether someone who joined the unit would get to see any documents. */
export async function unitHasDocuments({ db }: MemberCall, unitId: string): Promise<boolean> {
  const found = await db
    .selectFrom('documents')
    .select('id')
    .where('unit_id', '=', unitId)
    .where('staff_only', '=', false)
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}
