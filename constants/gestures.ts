export const LONG_PRESS_DELAY_MS = 350;
