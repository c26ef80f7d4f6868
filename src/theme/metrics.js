export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const RADIUS = {chip: 8, button: 10, card: 12, sheet: 16};
export const DURATION_MS = {short: 150, medium: 220, long: 300};
export const DOUBLE_TAP_INTERVAL_MS = 400;
export const RAISED_SHADOW = '0 8px 24px rgba(4, 16, 15, 0.16)';
