export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_LEG_COUNT = 6;
export const MAX_PAX_COUNT = 19;
export const MAX_PASSENGER_COUNT = 500;
export const MAX_SCAN_PAGE_COUNT = 10;
export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
