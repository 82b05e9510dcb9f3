import type { Role } from './roles';

export const CONTACT_ROLES = ['administrator', 'caretaker'] as const satisfies Role[];
export type ContactRole = (typeof CONTACT_ROLES)[number];

export const CONTACT_CATEGORIES = ['repair', 'question', 'complaint'] as const;
export type ContactCategory = (typeof CONTACT_CATEGORIES)[number];

export const CONTACT_STATUSES = ['open', 'answered', 'closed'] as const;
export type ContactStatus = (typeof CONTACT_STATUSES)[number];

/** Requests to one's role that are still going on, those that are closed, and one's own. */
export const CONTACT_BOXES = ['inbox', 'closed', 'sent'] as const;
export type ContactBox = (typeof CONTACT_BOXES)[number];

export const MAX_THREAD_MESSAGES = 100;
