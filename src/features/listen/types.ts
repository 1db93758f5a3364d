export interface CachedFile {
  readonly songId: string;
  readonly bytes: number;
  /** When it was last played, or else written, in milliseconds. */
  readonly usedAt: number;
}

/** One file for each song, where no backup looks. Every call may reject. */
export interface ExcerptStorage {
  list(): Promise<CachedFile[]>;
  /** Also marks it as used. Undefined when there is none. */
  read(songId: string): Promise<Uint8Array | undefined>;
  write(songId: string, file: Uint8Array): Promise<void>;
  remove(songId: string): Promise<void>;
}

// As much of Web Audio as the player uses, which a browser and react-native-audio-api both have.

interface GraphNode {
  connect(to: GraphNode): unknown;
}

export interface GainStage extends GraphNode {
  readonly gain: {
    value: number;
    setValueAtTime(value: number, at: number): unknown;
    linearRampToValueAtTime(value: number, at: number): unknown;
    setTargetAtTime(value: number, at: number, timeConstant: number): unknown;
  };
}

export interface SampleBuffer {
  getChannelData(channel: number): Float32Array;
}

export interface BufferSource extends GraphNode {
  buffer: SampleBuffer | null;
  loop: boolean;
  start(at: number, offsetSec: number): void;
  stop(at: number): void;
}

export interface AudioGraph {
  readonly currentTime: number;
  /** Browsers alone report it. */
  readonly outputLatency?: number;
  readonly destination: GraphNode;
  createGain(): GainStage;
  createBuffer(channels: number, length: number, sampleRate: number): SampleBuffer;
  createBufferSource(): BufferSource;
}

export interface Speaker {
  readonly graph: AudioGraph;
  /** Rejects when the system will not play, as during a call. */
  open(): Promise<void>;
  /** Hands the sound back to other apps. */
  close(): Promise<void>;
}
