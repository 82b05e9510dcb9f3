import { z } from 'zod';
import { CONTACT_BOXES, CONTACT_CATEGORIES, CONTACT_ROLES, CONTACT_STATUSES } from '../contact';
import { filePath, line, out, pageQuery, prose } from './common';

export const contactCard = z.object({
  role: z.enum(CONTACT_ROLES),
  people: z.array(z.object({ id: out.id, display_name: z.string(), phone: z.string().nullable() })),
});
export type ContactCard = z.infer<typeof contactCard>;

export const contactRequest = z.object({
  id: out.id,
  property_id: out.id,
  from_id: out.id,
  from_name: out.personName,
  /** The labels of the units that the sender lives in now. */
  from_units: z.array(z.string()),
  to_role: z.enum(CONTACT_ROLES),
  category: z.enum(CONTACT_CATEGORIES),
  subject: z.string(),
  status: z.enum(CONTACT_STATUSES),
  created_at: out.instant,
  /** When the last message was written. */
  updated_at: out.instant,
});
export type ContactRequest = z.infer<typeof contactRequest>;

const contactMessage = z.object({
  id: out.id,
  request_id: out.id,
  author_id: out.id,
  author_name: out.personName,
  body: z.string(),
  photo_path: z.string().nullable(),
  created_at: out.instant,
});

export const contactThread = contactRequest.extend({
  messages: z.array(contactMessage),
  can_close: z.boolean(),
});
export type ContactThread = z.infer<typeof contactThread>;

export const newContactMessage = z.object({ body: prose(5_000), photo_path: filePath.nullish() });
export type NewContactMessage = z.infer<typeof newContactMessage>;

export const newContactRequest = z.object({
  to_role: z.enum(CONTACT_ROLES),
  subject: line(120),
  category: z.enum(CONTACT_CATEGORIES),
  ...newContactMessage.shape,
});
export type NewContactRequest = z.infer<typeof newContactRequest>;

export const contactQuery = pageQuery.extend({ box: z.enum(CONTACT_BOXES).optional() });
export type ContactQuery = z.infer<typeof contactQuery>;
