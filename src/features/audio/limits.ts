export const MIN_SECONDS = 10;
export const MAX_SECONDS = 480;
export const MAX_FILE_GB = 4;

/** The rate that the rhythm engine is tuned for. */
export const ANALYSIS_RATE = 22_050;
