export const SPACE = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 64 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, xxl: 28, pill: 999 } as const;
export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ROW_ARTWORK_SIZE = 48;

export const MAX_CONTENT_WIDTH = 680;
export const MAX_WIDE_CONTENT_WIDTH = 1160;
export const MAX_FORM_WIDTH = 520;
export const MAX_BUTTON_WIDTH = 400;
export const TWO_COLUMN_MIN_WIDTH = 680;

export const TAB_BAR_HEIGHT = 64;
export const TAB_RAIL_WIDTH = 88;
export const MINI_PLAYER_HEIGHT = 58;
