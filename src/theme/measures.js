export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const TOUCH_TARGET = 48;
export const MAIN_ACTION_HEIGHT = 56;

export const outline = { borderWidth: 2, borderRadius: 3 };

/** Keeps lists and forms readable on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' };
