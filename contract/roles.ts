export const PROPERTY_TYPES = ['owner_assoc', 'coop', 'rental'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const ROLES = ['resident', 'board', 'administrator', 'caretaker'] as const;
export type Role = (typeof ROLES)[number];

const STAFF = ['administrator', 'caretaker'] as const;

interface Grant {
  roles: readonly Role[];
  /** Belongs to an association, so a rental property has it for nobody. */
  association?: true;
}

const GRANTS = {
  take_part: { roles: ROLES },
  manage_property: { roles: ['administrator'] },
  manage_bookings: { roles: ['administrator'] },
  oversee_bookings: { roles: STAFF },
  moderate: { roles: STAFF },
  answer_requests: { roles: STAFF },
  manage_documents: { roles: STAFF },
  send_for_signing: { roles: ['board', 'administrator'] },
  oversee_signing: { roles: ['administrator'] },
  view_invoices: { roles: ['board', 'administrator'], association: true },
  enter_invoices: { roles: ['administrator'], association: true },
  decide_invoices: { roles: ['board'], association: true },
  view_accounts: { roles: ['board', 'administrator'], association: true },
  edit_accounts: { roles: ['administrator'], association: true },
} satisfies Record<string, Grant>;

export type Permission = keyof typeof GRANTS;

/** The roles that exist in a property of this type. */
export function rolesOf(type: PropertyType): readonly Role[] {
  return type === 'rental' ? ROLES.filter((role) => role !== 'board') : ROLES;
}

/** What a person with these roles may see and do. Navigation and server both ask here. */
export function allows(type: PropertyType, roles: readonly Role[], permission: Permission): boolean {
  const grant: Grant = GRANTS[permission];
  if (grant.association && type === 'rental') return false;
  return roles.some((role) => grant.roles.includes(role) && rolesOf(type).includes(role));
}
