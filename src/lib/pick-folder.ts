import { Directory } from 'expo-file-system';

// Android's, then iOS's.
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A phone's folder picker. Null when the player closes it. */
export const pickFolder = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync().catch((error: { code: string }) => {
    if (CANCEL_CODES.includes(error.code)) return null;
    throw error;
  });
