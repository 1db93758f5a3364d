import { AudioError } from './types';

export const MIN_SECONDS = 10;
export const MAX_SECONDS = 480;
export const MAX_FILE_GB = 4;

export function checkSize(bytes: number): void {
  if (bytes > MAX_FILE_GB * 1e9) throw new AudioError('tooLarge');
}
