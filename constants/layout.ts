export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { sm: 10, md: 14, button: 18, card: 20, panel: 28, pill: 999 } as const;

export const PAGE_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 64;
export const CAMERA_BUTTON_SIZE = 62;
/** How far the camera button extends above the tab bar. */
export const CAMERA_BUTTON_OVERHANG = 14;
