/** Every property has these. They are stored under these names, and the app translates them. */
export const STANDARD_FOLDERS = ['Bylaws', 'Minutes', 'Budgets'] as const;

/** `mine` is the unit documents that the caller may see: for staff, those of every unit. */
export const DOCUMENT_SCOPES = ['mine', 'property'] as const;
export type DocumentScope = (typeof DOCUMENT_SCOPES)[number];

export const MAX_FOLDERS = 100;
export const MAX_FOLDER_LENGTH = 60;
export const MAX_DOCUMENT_TITLE_LENGTH = 200;
