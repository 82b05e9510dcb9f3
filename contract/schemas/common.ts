import { z } from 'zod';
import { oneLine } from '../text';
import { FIRST_YEAR, LAST_YEAR } from '../typed-time';

// The website's content policy forbids the generated code that zod would otherwise try.
if ('document' in globalThis) z.config({ jitless: true });

export const id = z.guid().toLowerCase();

/** One line of text. Pass `min: 0` where it may be empty. */
export const line = (max: number, min = 1) => z.string().overwrite(oneLine).min(min).max(max);

/** Text that keeps its line breaks. PostgreSQL cannot store NUL. */
export const prose = (max: number, min = 1) =>
  z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim())
    .min(min)
    .max(max);

const inKnownYears = (text: string): boolean => {
  const year = parseInt(text, 10);
  return year >= FIRST_YEAR && year <= LAST_YEAR;
};

/** An instant with any offset, handed on in UTC so that two of them compare as text. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inKnownYears, 'date_unreadable')
  .overwrite((text) => new Date(text).toJSON() ?? text);

export const date = z.iso.date('date_unreadable').refine(inKnownYears, 'date_unreadable');
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_unreadable');
export const year = z.coerce.number().int().min(FIRST_YEAR).max(LAST_YEAR);
export const filePath = z.string().regex(/^[0-9a-f]{32}$/, 'file_unavailable');
export const sha256 = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);

/** Answers are stripped to their schema's fields; the server's own values need no format check. */
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  instant: z.string().meta({ format: 'date-time' }),
  date: z.string().meta({ format: 'date' }),
  /** Null for someone who has left: shown as "Former resident". */
  personName: z.string().nullable(),
};

export const pageQuery = z.object({ cursor: z.string().max(500).optional() });

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
