// Colours that are drawn into stored images, and so do not follow the theme.
export const IMAGE_BACKGROUND_COLOR = '#FFFFFF';
export const CUT_OUT_OUTLINE_COLOR = '#FFFFFF';
