export type SignatureTables = Record<never, never>;
