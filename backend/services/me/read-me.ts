import type { Me } from '@resident/contract/schemas';
import { compareText, compareUnits } from '@resident/contract/text';
import type { UserCall } from '../../core/context';

export async function readMe({ db, user }: UserCall): Promise<Me> {
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('properties', 'properties.id', 'memberships.property_id')
    .leftJoin('units', 'units.id', 'memberships.unit_id')
    .selectAll('memberships')
    .select([
      'properties.name as property_name',
      'properties.type as property_type',
      'units.label as unit_label',
    ])
    .where('user_id', '=', user.id)
    .where('status', '=', 'active')
    .execute();
  memberships.sort(
    (a, b) => compareText(a.property_name, b.property_name) || compareUnits(a.unit_label, b.unit_label),
  );
  return { user, memberships };
}
