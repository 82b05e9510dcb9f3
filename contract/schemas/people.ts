import { z } from 'zod';
import { MAX_UNITS } from '../limits';
import { LOCALES } from '../locale';
import { PROPERTY_TYPES, ROLES } from '../roles';
import { email } from './auth';
import { id, line, out } from './common';

export const user = z.object({
  id: out.id,
  email: z.string(),
  display_name: z.string(),
  phone: z.string().nullable(),
  locale: z.enum(LOCALES),
  notifications: z.boolean(),
});
export type User = z.infer<typeof user>;

export const profileChange = z
  .object({
    display_name: line(100),
    phone: line(30, 0)
      .regex(/^(\(?\+?[\d ().-]{6,})?$/, 'phone_unreadable')
      .nullable(),
    locale: z.enum(LOCALES),
    notifications: z.boolean(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;

const approvalsRequired = z.int().min(1).max(5);

export const property = z.object({
  id: out.id,
  name: z.string(),
  type: z.enum(PROPERTY_TYPES),
  approvals_required: z.number(),
  created_at: out.instant,
});
export type Property = z.infer<typeof property>;

export const newProperty = z.object({
  name: line(100),
  type: z.enum(PROPERTY_TYPES),
  approvals_required: approvalsRequired.optional(),
  setup_key: z.string().trim().max(200).optional(),
});
export type NewProperty = z.infer<typeof newProperty>;

export const propertyChange = z.object({ name: line(100), approvals_required: approvalsRequired }).partial();
export type PropertyChange = z.infer<typeof propertyChange>;

export const unit = z.object({ id: out.id, property_id: out.id, label: z.string() });
export type Unit = z.infer<typeof unit>;

export const unitInput = z.object({ label: line(60) });
export const unitBatch = z.object({ labels: z.array(unitInput.shape.label).min(1).max(MAX_UNITS) });

const membership = z.object({
  id: out.id,
  user_id: out.id.nullable(),
  property_id: out.id,
  unit_id: out.id.nullable(),
  unit_label: z.string().nullable(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'removed']),
  invited_email: z.string(),
});

/** A membership as the administrator sees it. */
export const member = membership.extend({
  display_name: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Member = z.infer<typeof member>;

export const me = z.object({
  user,
  memberships: z.array(
    membership.extend({ property_name: z.string(), property_type: z.enum(PROPERTY_TYPES) }),
  ),
});
export type Me = z.infer<typeof me>;

export const newMember = z.object({
  email,
  role: z.enum(ROLES),
  unit_id: id.nullish(),
  takes_over: z.boolean().optional(),
});
export type NewMember = z.infer<typeof newMember>;

export const memberChange = newMember.omit({ email: true }).partial();
export type MemberChange = z.infer<typeof memberChange>;
