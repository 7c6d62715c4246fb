export const SCREEN_PADDING = 16;
export const GAP = 12;
export const CARD_PADDING = 14;

export const RADIUS = { input: 12, button: 14, card: 16, summary: 24, sheet: 32, full: 999 };

export const CONTROL_HEIGHT = 52;
export const CHIP_HEIGHT = 38;
export const TOUCH_TARGET_SIZE = 48;
export const CHIP_HIT_SLOP = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;
export const ACTION_BAR_HEIGHT = CONTROL_HEIGHT + 2 * GAP;

/** System font scale from which side-by-side layouts stack vertically. */
export const LARGE_FONT_SCALE = 1.3;
