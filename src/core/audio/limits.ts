export const MIN_SECONDS = 10;
export const MAX_SECONDS = 480;
export const MAX_FILE_GB = 4;
