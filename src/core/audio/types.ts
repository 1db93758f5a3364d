import type { MonoAudio } from './mono-audio';

export type AudioProblem =
  'unsupportedFormat' | 'unreadable' | 'damaged' | 'protected' | 'tooLarge' | 'tooShort' | 'noSpace';

export class AudioError extends Error {
  constructor(
    readonly problem: AudioProblem,
    options?: ErrorOptions,
  ) {
    super(problem, options);
  }
}

export interface SongFile {
  /** A `file://` or `content://` URI on phones, a `blob:` URL in the browser, a path in Node. */
  readonly uri: string;
  /** The name that the player knows it by. A picked copy's URI has a generated one. */
  readonly name: string;
}

export interface DecodedAudio extends MonoAudio {
  /** The length of the whole file, of which `samples` may hold only the start. */
  readonly durationSec: number;
  /** The same for the same sound on every platform, whatever the file's name and tags. */
  readonly fingerprint: string;
}

export interface AudioDecoder {
  /** Rejects when the file cannot be decoded, with an `AudioError` where the cause is known. */
  decode(uri: string, maxSeconds?: number, signal?: AbortSignal): Promise<DecodedAudio>;
}
