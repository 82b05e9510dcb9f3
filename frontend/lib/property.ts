import type { Permission, PropertyType, Role } from '@resident/contract/roles';
import { allows } from '@resident/contract/roles';
import type { Me, User } from '@resident/contract/schemas';
import { createContext, use } from 'react';

/** A property as one person belongs to it. Their memberships there add up. */
export interface Place {
  id: string;
  name: string;
  type: PropertyType;
  /** `/properties/<id>`, for calls. */
  path: string;
  user: User;
  roles: Role[];
  units: { id: string; label: string }[];
  can(permission: Permission): boolean;
}

export function placesOf({ user, memberships }: Me): Place[] {
  const places = new Map<string, Place>();
  for (const {
    property_id: id,
    property_name: name,
    property_type: type,
    role,
    unit_id,
    unit_label,
  } of memberships) {
    const roles: Role[] = places.get(id)?.roles ?? [];
    const units = places.get(id)?.units ?? [];
    if (!roles.includes(role)) roles.push(role);
    if (unit_id && !units.some((unit) => unit.id === unit_id))
      units.push({ id: unit_id, label: unit_label ?? '' });
    const can = (permission: Permission) => allows(type, roles, permission);
    places.set(id, { id, name, type, path: `/properties/${id}`, user, roles, units, can });
  }
  return [...places.values()];
}

export const PropertyContext = createContext<Place | undefined>(undefined);

/** The open property, with the signed-in user and what they may do there. */
export function useProperty(): Place {
  const place = use(PropertyContext);
  if (!place) throw new Error('useProperty is used outside a property');
  return place;
}
