import type { Pickers } from './types';

/** A browser's file chooser offers the camera and the photo library itself, and asks for access itself. */
export const photoPickers: Pickers = { photoSources: [], pickPhotos: async () => [] };
