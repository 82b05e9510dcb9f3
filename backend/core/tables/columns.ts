import type { ColumnType } from 'kysely';

/** `timestamptz`: read as ISO 8601 in UTC, so two of them compare as text. */
export type Instant = ColumnType<string, string | Date, string | Date>;
