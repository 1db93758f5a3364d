// Each split is a fifth-order Butterworth made of two all-pass sections, which gives both halves of a band at
// half its rate, and twice as loud. The upper half comes out with its spectrum mirrored.
// Digital silence would decay into denormal numbers, which are slow, so a faint hum stands in for it.
// The loops copy these into registers: Hermes would look a module's constant up for every sample.
const COEFFICIENTS = { EARLY: 0.52786405, LATE: 0.10557281, HUM: 1e-18 };

/** What a split remembers from one stretch of its input to the next. */
export const newMemory = (splits: number): Float64Array => new Float64Array(4 * splits);

/** The lower half as samples, and both as each frame's sum of squares. */
export interface Halves {
  readonly lower: Float32Array;
  readonly lowerEnergy: Float32Array;
  readonly upperEnergy: Float32Array;
}

/** Splits a band in two, over all the frames that the energies have room for. */
export function splitInTwo(input: Float32Array, out: Halves, memory: Float64Array): void {
  const { lower, lowerEnergy, upperEnergy } = out;
  const { EARLY, LATE } = COEFFICIENTS;
  const frames = upperEnergy.length;
  const perFrame = (lower.length / frames) | 0;
  let lastEarly = memory[0];
  let lastLate = memory[1];
  let early = memory[2];
  let late = memory[3];
  for (let frame = 0, to = 0, from = 0; frame < frames; frame++) {
    let lowerSum = 0;
    let upperSum = 0;
    for (const end = to + perFrame; to < end; to++, from += 2) {
      const first = input[from];
      const second = input[from + 1];
      early = EARLY * (first - early) + lastEarly;
      late = LATE * (second - late) + lastLate;
      lastEarly = first;
      lastLate = second;
      const low = late + early;
      const high = late - early;
      lower[to] = low;
      lowerSum += low * low;
      upperSum += high * high;
    }
    lowerEnergy[frame] = lowerSum;
    upperEnergy[frame] = upperSum;
  }
  memory.set([lastEarly, lastLate, early, late]);
}

/** The two lower quarters as samples, and the two upper ones as each frame's sum of squares. */
export interface Quarters {
  readonly first: Float32Array;
  readonly second: Float32Array;
  readonly thirdEnergy: Float32Array;
  readonly fourthEnergy: Float32Array;
}

/**
 * Three splits in one pass. This is the only loop over every sample of a song, and on Hermes storing a
 * number costs as much as ten multiplications, so the halves in between are never stored.
 */
export function splitInFour(input: Float32Array, out: Quarters, memory: Float64Array): void {
  const { first, second, thirdEnergy, fourthEnergy } = out;
  const { EARLY, LATE, HUM } = COEFFICIENTS;
  const frames = thirdEnergy.length;
  const perFrame = (first.length / frames) | 0;
  let lastEarly = memory[0];
  let lastLate = memory[1];
  let early = memory[2];
  let late = memory[3];
  let lastLowEarly = memory[4];
  let lastLowLate = memory[5];
  let lowEarly = memory[6];
  let lowLate = memory[7];
  let lastHighEarly = memory[8];
  let lastHighLate = memory[9];
  let highEarly = memory[10];
  let highLate = memory[11];
  for (let frame = 0, to = 0, from = 0; frame < frames; frame++) {
    let thirdSum = 0;
    let fourthSum = 0;
    for (const end = to + perFrame; to < end; to++, from += 4) {
      // One NaN would spoil the rest of the song.
      const a = input[from] || HUM;
      const b = input[from + 1] || HUM;
      early = EARLY * (a - early) + lastEarly;
      late = LATE * (b - late) + lastLate;
      lowEarly = EARLY * (late + early - lowEarly) + lastLowEarly;
      highEarly = EARLY * (late - early - highEarly) + lastHighEarly;
      lastLowEarly = late + early;
      lastHighEarly = late - early + HUM;

      lastEarly = input[from + 2] || HUM;
      lastLate = input[from + 3] || HUM;
      early = EARLY * (lastEarly - early) + a;
      late = LATE * (lastLate - late) + b;
      lowLate = LATE * (late + early - lowLate) + lastLowLate;
      highLate = LATE * (late - early - highLate) + lastHighLate;
      lastLowLate = late + early;
      lastHighLate = late - early + HUM;

      first[to] = lowLate + lowEarly;
      second[to] = lowLate - lowEarly + HUM;
      const third = highLate - highEarly;
      const fourth = highLate + highEarly;
      thirdSum += third * third;
      fourthSum += fourth * fourth;
    }
    thirdEnergy[frame] = thirdSum;
    fourthEnergy[frame] = fourthSum;
  }
  memory.set([lastEarly, lastLate, early, late]);
  memory.set([lastLowEarly, lastLowLate, lowEarly, lowLate], 4);
  memory.set([lastHighEarly, lastHighLate, highEarly, highLate], 8);
}
