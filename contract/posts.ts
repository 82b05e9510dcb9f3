export const MAX_POST_IMAGES = 4;
/** Pixels on the long edge. */
export const MAX_POST_IMAGE_EDGE = 2_000;
