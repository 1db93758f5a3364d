// react-native-audio-api 0.13.6 as its TypeScript, C++, Objective-C and Kotlin behave, as far as the app plays
// through it. The clock is `Date`, and `heard` renders what the speaker gave.

const onIos = process.env.EXPO_OS !== 'android';
// Reading a global across Jest's sandbox, for each sample, is slow.
const { exp, max, min, round } = Math;
const listeners: { name: string; listener: (event: object) => void }[] = [];

export const audioSystem = {
  contexts: [] as AudioContext[],
  inCall: false,
  /** On Android, the audio focus. */
  observing: false as string | false,
  iosSession: { active: false, category: 'playback' },
  /** How long each `start` is held up before the audio thread hears of it. */
  stallsMs: [] as number[],
};

export const decodeAudioData = jest.fn();

export const AudioManager = {
  // iOS reads the empty string of a missing category as none.
  setAudioSessionOptions: ({ iosCategory = '' }) => void (audioSystem.iosSession.category = iosCategory),
  setAudioSessionActivity: async (active: boolean) => void (audioSystem.iosSession.active = onIos && active),
  observeAudioInterruptions: (focus) =>
    void (audioSystem.observing = focus === true ? 'gain' : focus || false),
  addSystemEventListener: (name: string, listener) => void listeners.push({ name, listener }),
};

const emit = (event: string, payload: object) =>
  listeners.filter(({ name }) => name === event).forEach(({ listener }) => listener(payload));

/** iOS stops its engine. Android only tells an app that holds the focus, and leaves it playing. */
export function setInCall(inCall: boolean) {
  audioSystem.inCall = inCall;
  if (onIos && inCall) audioSystem.contexts.forEach((context) => context.halt());
  if (audioSystem.observing)
    emit('interruption', { type: inCall ? 'began' : 'ended', shouldResume: !inCall });
}

/** Android's side of the library reports no change of route. */
export const pullHeadphones = () => onIos && emit('routeChange', { reason: 'OldDeviceUnavailable' });

function refuseNegative(...times: number[]) {
  if (!times.every((time) => time >= 0))
    throw new RangeError(`must be a finite non-negative number: ${times}`);
}

class AudioParam {
  events: { kind: string; value: number; at: number; timeConstant?: number }[] = [];
  context: AudioContext;

  constructor(context: AudioContext) {
    this.context = context;
  }
  add(kind: string, value: number, at: number, timeConstant?: number) {
    refuseNegative(at);
    this.events.push({ kind, value, at: max(at, this.context.currentTime), timeConstant });
    this.events.sort((a, b) => a.at - b.at);
  }
  set value(value: number) {
    this.add('set', value, this.context.currentTime);
  }
  setValueAtTime = (value: number, at: number) => this.add('set', value, at);
  linearRampToValueAtTime = (value: number, at: number) => this.add('ramp', value, at);
  setTargetAtTime = (value: number, at: number, timeConstant: number) =>
    this.add('target', value, at, timeConstant);

  valueAt(time: number) {
    let [value, since] = [1, 0];
    for (const [index, { kind, value: goal, at, timeConstant }] of this.events.entries()) {
      if (time < at)
        return kind === 'ramp' ? value + ((goal - value) * (time - since)) / (at - since) : value;
      const until = min(time, this.events[index + 1]?.at ?? time);
      value = kind === 'target' ? goal + (value - goal) * exp((at - until) / timeConstant!) : goal;
      since = at;
    }
    return value;
  }
}

class AudioNode {
  output?: AudioNode;
  gain?: AudioParam;
  connect = (output: AudioNode) => (this.output = output);
}

class BufferSource extends AudioNode {
  samples?: Float32Array;
  loop = false;
  startAt?: number;
  stopAt = Infinity;
  firstSample = 0;
  bufferRate = 0;
  context: AudioContext;

  constructor(context: AudioContext) {
    super();
    this.context = context;
  }
  set buffer(buffer) {
    if (this.samples) throw new Error('The buffer can only be set once and cannot be changed afterwards.');
    this.samples = buffer.getChannelData(0).slice();
    this.bufferRate = buffer.sampleRate;
  }
  /** A late start keeps its offset, and so stays late. */
  start(at: number, offsetSec: number) {
    refuseNegative(at, offsetSec);
    if (this.startAt !== undefined) throw new Error('Cannot call start more than once');
    const stallMs = audioSystem.stallsMs.shift();
    if (stallMs) jest.setSystemTime(Date.now() + stallMs);
    this.startAt = max(at, this.context.currentTime);
    this.firstSample = round(offsetSec * this.bufferRate);
  }
  stop(at: number) {
    refuseNegative(at);
    if (this.startAt === undefined) throw new Error('Cannot call stop without calling start first');
    if (this.stopAt > this.context.currentTime) this.stopAt = max(at, this.context.currentTime);
  }
}

export class AudioContext {
  destination = new AudioNode();
  sources: BufferSource[] = [];
  sampleRate: number;
  playedSec = 0;
  runningSince: number | null = null;

  constructor({ sampleRate = 48000 } = {}) {
    this.sampleRate = sampleRate;
    audioSystem.contexts.push(this);
  }
  get state() {
    return this.runningSince === null ? 'suspended' : 'running';
  }
  get currentTime() {
    return this.playedSec + (this.runningSince === null ? 0 : (Date.now() - this.runningSince) / 1000);
  }
  halt() {
    this.playedSec = this.currentTime;
    this.runningSince = null;
  }
  async resume() {
    if (onIos && audioSystem.inCall) throw new Error('Failed to resume audio context.');
    audioSystem.iosSession.active = onIos;
    this.runningSince ??= Date.now();
  }
  suspend = async () => this.halt();
  createGain = () => Object.assign(new AudioNode(), { gain: new AudioParam(this) });
  createBuffer(_channels: number, length: number, sampleRate: number) {
    if (length <= 0)
      throw new Error(`The number of frames provided (${length}) is less than the minimum bound`);
    const samples = new Float32Array(length);
    return { sampleRate, getChannelData: () => samples };
  }
  createBufferSource() {
    this.sources.push(new BufferSource(this));
    return this.sources.at(-1)!;
  }

  /** One sample of a buffer for each of the output's, whatever the buffer's own rate. */
  heard(fromSec: number, toSec = this.currentTime): Float32Array {
    const frameAt = (time: number) => round(time * this.sampleRate);
    const [first, last] = [frameAt(fromSec), frameAt(toSec)];
    const heard = new Float32Array(last - first);
    for (const { samples, loop, startAt = Infinity, stopAt, firstSample, output } of this.sources) {
      const [start, stop] = [frameAt(startAt), frameAt(stopAt)];
      for (let frame = max(first, start); frame < min(last, stop); frame++) {
        const index = firstSample + frame - start;
        let sample = samples![loop ? index % samples!.length : index] ?? 0;
        let node = output;
        for (; node?.gain; node = node.output) sample *= node.gain.valueAt(frame / this.sampleRate);
        if (node === this.destination) heard[frame - first] += sample;
      }
    }
    return heard;
  }

  sourcesAt = (time: number) =>
    this.sources.filter(({ startAt = Infinity, stopAt }) => startAt <= time && time < stopAt);
}

/** How many loops the speaker plays now. */
export const loopsSounding = () =>
  audioSystem.contexts.flatMap((context) =>
    context.state === 'running' ? context.sourcesAt(context.currentTime) : [],
  ).length;
