import { z } from 'zod';
import { FILE_TYPES } from '../limits';

export const storedFile = z.object({
  file_path: z.string(),
  sha256: z.string(),
  name: z.string(),
  type: z.enum(FILE_TYPES),
  size: z.number(),
});
export type StoredFile = z.infer<typeof storedFile>;
