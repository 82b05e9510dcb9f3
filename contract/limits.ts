export const MAX_FILE_BYTES = 20 * 1_048_576;
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_UNITS = 2_000;
export const MAX_MEMBERSHIPS = 5_000;
export const PAGE_SIZE = 50;
export const CODE_LENGTH = 8;

export const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type FileType = (typeof FILE_TYPES)[number];
