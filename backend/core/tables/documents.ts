import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export interface DocumentTables {
  documents: {
    id: Generated<string>;
    property_id: string;
    unit_id: string | null;
    property_wide: GeneratedAlways<boolean>;
    folder: string;
    title: string;
    /** The title's `matchKey`, for searching whatever the database's locale. */
    title_key: string;
    file_path: string;
    sha256: string;
    staff_only: Generated<boolean>;
    uploaded_by: string;
    created_at: Instant;
    replaced_at: Instant | null;
  };
}
