import { z } from 'zod';
import { CODE_LENGTH } from '../limits';
import { LOCALES } from '../locale';
import { ROLES } from '../roles';

/** Also takes `Mette Hansen <mette@example.dk>`, as mail programs copy it. */
export const email = z
  .string()
  .max(400)
  .overwrite((text) => (/<([^<>]*)>\s*$/.exec(text)?.[1] ?? text).trim().toLowerCase())
  .max(254)
  .regex(/^[\p{L}\d.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u, 'email_unreadable');

export const codeRequest = z.object({ email, locale: z.enum(LOCALES).optional() });

export const signInInput = z.object({
  email,
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s.-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code_unreadable'),
  cookie: z.boolean().optional(),
});

export const demoSignInInput = z.object({
  role: z.enum(ROLES).default('board'),
  locale: z.enum(LOCALES).optional(),
  cookie: z.boolean().optional(),
});

export const refreshInput = z.object({ refresh_token: z.string().max(200).optional() });

export const tokens = z.object({ token: z.string(), refresh_token: z.string().optional() });
export type Tokens = z.infer<typeof tokens>;

export const health = z.object({ status: z.literal('ok'), demo: z.boolean() });
export type Health = z.infer<typeof health>;
