import { MAX_UNITS } from '@resident/contract/limits';
import type { Unit } from '@resident/contract/schemas';
import { compareUnits, matchKey } from '@resident/contract/text';
import type { MemberCall } from '../../core/context';
import { invalid, notFound, onConstraint, Refusal, systemCode } from '../../core/errors';

const FOREIGN_KEY_VIOLATION = '23503';

const byLabel = (units: Unit[]): Unit[] => units.sort((a, b) => compareUnits(a.label, b.label));

export async function listUnits({ db, property }: MemberCall): Promise<Unit[]> {
  return byLabel(await db.selectFrom('units').selectAll().where('property_id', '=', property.id).execute());
}

/** Refuses a unit id, given in the field `unit_id`, that is not one of this property's. */
export function requireUnit({ db, property }: MemberCall, unitId: string): Promise<Unit> {
  return db
    .selectFrom('units')
    .selectAll()
    .where('id', '=', unitId)
    .where('property_id', '=', property.id)
    .executeTakeFirstOrThrow(notFound);
}

/** Adds the labels that the property lacks, and gives those. */
export async function addUnits({ db, property }: MemberCall, labels: string[]): Promise<Unit[]> {
  const added = await db
    .insertInto('units')
    .values(labels.map((label) => ({ property_id: property.id, label, label_key: matchKey(label) })))
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  const { count } = await db
    .selectFrom('units')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('property_id', '=', property.id)
    .executeTakeFirstOrThrow();
  if (count > MAX_UNITS) throw invalid('labels', 'too_many', { max: MAX_UNITS });
  return byLabel(added);
}

export async function addUnit(call: MemberCall, label: string): Promise<Unit> {
  const [unit] = await addUnits(call, [label]);
  if (!unit) throw new Refusal('unit_exists');
  return unit;
}

export function renameUnit({ db }: MemberCall, id: string, label: string): Promise<Unit> {
  return db
    .updateTable('units')
    .set({ label, label_key: matchKey(label) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(notFound)
    .catch(onConstraint('unit_label_once', 'unit_exists'));
}

export async function deleteUnit({ db }: MemberCall, id: string): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ unit_id: null })
    .where('unit_id', '=', id)
    .where('status', '=', 'removed')
    .execute();
  try {
    await db.deleteFrom('units').where('id', '=', id).execute();
  } catch (error) {
    throw systemCode(error) === FOREIGN_KEY_VIOLATION ? new Refusal('unit_in_use') : error;
  }
}
