import { SONG_EXTENSIONS } from '@/core/audio/file-name';

// A browser's idea of audio leaves out the formats that it cannot play.
export const PICKER_TYPES = ['audio/*', ...SONG_EXTENSIONS.map((extension) => `.${extension}`)];
