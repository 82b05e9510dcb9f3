export type ContactTables = Record<never, never>;
