import { z } from 'zod';
import { DOCUMENT_SCOPES, MAX_DOCUMENT_TITLE_LENGTH, MAX_FOLDER_LENGTH } from '../documents';
import { FILE_TYPES } from '../limits';
import { filePath, id, line, out, pageQuery } from './common';

export const propertyDocument = z.object({
  id: out.id,
  property_id: out.id,
  unit_id: out.id.nullable(),
  unit_label: z.string().nullable(),
  folder: z.string(),
  title: z.string(),
  file_path: z.string(),
  sha256: z.string(),
  file_name: z.string(),
  file_type: z.enum(FILE_TYPES),
  file_size: z.number(),
  /** Its household has moved out, and staff have not shared it with the next. */
  staff_only: z.boolean(),
  uploaded_by: out.id,
  created_at: out.instant,
  replaced_at: out.instant.nullable(),
});
export type PropertyDocument = z.infer<typeof propertyDocument>;

export const newDocument = z.object({
  title: line(MAX_DOCUMENT_TITLE_LENGTH),
  folder: line(MAX_FOLDER_LENGTH),
  unit_id: id.nullish(),
  file_path: filePath,
});
export type NewDocument = z.infer<typeof newDocument>;

export const documentFile = z.object({ file_path: filePath });

export const documentQuery = pageQuery.extend({
  scope: z.enum(DOCUMENT_SCOPES).optional(),
  folder: line(MAX_FOLDER_LENGTH, 0).optional(),
  /** Part of a title, or a unit's whole label. */
  search: line(MAX_DOCUMENT_TITLE_LENGTH, 0).optional(),
});
export type DocumentQuery = z.infer<typeof documentQuery>;

export const documentFolder = z.object({
  name: z.string(),
  /** Holds documents for the whole property, and not only for single units. */
  property_wide: z.boolean(),
});
export type DocumentFolder = z.infer<typeof documentFolder>;
