import { sql } from 'kysely';
import { nameOf } from '../people';

/** Columns that tell staff who wrote, and which door to knock on. The request is selected as `request`. */
export const senderColumns = (propertyId: string) => [
  nameOf('request.from_id', propertyId).as('from_name'),
  sql<string[]>`array(
    select distinct units.label from memberships held join units on units.id = held.unit_id
    where held.user_id = request.from_id and held.property_id = ${propertyId} and held.status = 'active'
  )`.as('from_units'),
];
