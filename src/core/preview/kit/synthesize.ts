import { PREVIEW_RATE, toSamples } from '../excerpt';
import { peakOf, writeScaled } from '../samples';

/** A head's, shell's or bell's own tone. */
export type Mode = readonly [hz: number, gain: number, decaySec: number];

/** A band of noise: wires, a stick's attack, a cymbal's wash. */
export interface Hiss {
  readonly hz: number;
  /** Its centre over its width. */
  readonly q: number;
  readonly gain: number;
  readonly decaySec: number;
  readonly attackSec?: number;
  /** Clangs like bronze, where plain noise only hisses. */
  readonly metal?: boolean;
  /** Starts afresh at these times, like clapping hands or a scraper's ridges. */
  readonly againAtSec?: readonly number[];
}

export interface Timbre {
  /** Its peak at full velocity, beside the rest of the kit. */
  readonly level: number;
  readonly modes?: readonly Mode[];
  /** How far above its pitch a struck head starts, as a share. */
  readonly bend?: number;
  readonly hisses?: readonly Hiss[];
}

const TWO_PI = 2 * Math.PI;
/** A sound is followed until it is 43 dB down. That much is taken off its level, so that it ends on zero. */
const DECAYS_HEARD = 5;
const LAST_SHARE = Math.exp(-DECAYS_HEARD);
const BEND_SEC = 0.022;
/** With no common divisor, so that their products' overtones lie dense and out of tune. */
const METAL_HZ = [317, 1153, 463, 1621, 739, 2087];
const [METAL_A, METAL_B, METAL_C, METAL_D, METAL_E, METAL_F] = METAL_HZ.map((hz) =>
  Math.round((hz / PREVIEW_RATE) * 2 ** 32),
);

const heardLength = (decaySec: number) => toSamples(DECAYS_HEARD * decaySec);
const fallPerSample = (decaySec: number) => Math.exp(-1 / (decaySec * PREVIEW_RATE));

/** A sine by recurrence, whose pitch may glide: two products a sample, where `Math.sin` would cost ten. */
function addMode(sound: Float32Array, [hz, gain, decaySec]: Mode, bend: number): void {
  const turn = 2 * Math.sin((Math.PI * hz) / PREVIEW_RATE);
  const fall = fallPerSample(decaySec);
  const bendFall = fallPerSample(BEND_SEC);
  const floor = gain * LAST_SHARE;
  let sine = 0;
  let cosine = 1;
  for (let i = 0, end = heardLength(decaySec), level = gain, sharp = turn * bend; i < end; i++) {
    sound[i] += sine * (level - floor);
    sine += (turn + sharp) * cosine;
    cosine -= (turn + sharp) * sine;
    sharp *= bendFall;
    level *= fall;
  }
}

/** Xorshift noise, or that under three pairs of square waves multiplied, as drum machines make cymbals. */
function noise(length: number, seed: number, metal: boolean): Float32Array {
  const samples = new Float32Array(length);
  let state = Math.imul(seed + 1, 0x9e3779b1);
  for (let i = 0, at = seed * 997; i < length; i++, at++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    samples[i] = state / 2 ** 31;
    if (!metal) continue;
    const highs =
      (((at * METAL_A) ^ (at * METAL_B)) >>> 31) +
      (((at * METAL_C) ^ (at * METAL_D)) >>> 31) +
      (((at * METAL_E) ^ (at * METAL_F)) >>> 31);
    samples[i] = 0.55 * (samples[i] + highs - 1.5);
  }
  return samples;
}

function addHiss(sound: Float32Array, hiss: Hiss, from: number, seed: number): void {
  const source = noise(heardLength(hiss.decaySec), seed, hiss.metal ?? false);
  // A two-pole band-pass, from Bristow-Johnson's cookbook.
  const angle = (TWO_PI * hiss.hz) / PREVIEW_RATE;
  const width = Math.sin(angle) / (2 * hiss.q);
  const feed = width / (1 + width);
  const back1 = (2 * Math.cos(angle)) / (1 + width);
  const back2 = (width - 1) / (1 + width);
  const fall = fallPerSample(hiss.decaySec);
  const rise = fallPerSample(hiss.attackSec ?? 0.0002);
  // A narrow band passes less of the noise, which its gain should not depend on.
  let level = hiss.gain / Math.sqrt(feed);
  const floor = level * LAST_SHARE;
  for (let i = 0, last = 0, before = 0, hush = 1; i < source.length; i++) {
    const now = feed * source[i] + back1 * last + back2 * before;
    sound[from + i] += (now - before) * (level - floor) * (1 - hush);
    before = last;
    last = now;
    level *= fall;
    hush *= rise;
  }
}

/** One stroke. A lower `force`, from 1 down, is duller and bends less. Each `seed` gives other noise. */
export function synthesize(
  { level, modes = [], bend = 0, hisses = [] }: Timbre,
  force: number,
  seed: number,
) {
  const bursts = hisses.flatMap((hiss) =>
    [0, ...(hiss.againAtSec ?? [])].map((atSec) => ({ hiss, from: toSamples(atSec) })),
  );
  const sound = new Float32Array(
    Math.max(
      ...modes.map(([, , decaySec]) => heardLength(decaySec)),
      ...bursts.map(({ hiss, from }) => from + heardLength(hiss.decaySec)),
    ),
  );
  modes.forEach((mode) => addMode(sound, mode, bend * force));
  bursts.forEach(({ hiss, from }, index) => {
    const duller = { ...hiss, hz: hiss.hz * (0.8 + 0.2 * force), gain: hiss.gain * (0.5 + 0.5 * force) };
    addHiss(sound, duller, from, 16 * seed + index);
  });
  writeScaled(sound, 0, sound, level / peakOf(sound));
  return sound;
}
