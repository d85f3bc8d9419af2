/** Maximum long edge of each stored image, in pixels. */
export const IMAGE_MAX_EDGE = 1024;
export const THUMBNAIL_MAX_EDGE = 256;
export const CUT_OUT_MAX_EDGE = 768;

export const JPEG_QUALITY = 0.8;
