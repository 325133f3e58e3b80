export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_LEG_COUNT = 6;
export const MAX_PAX_COUNT = 19;
