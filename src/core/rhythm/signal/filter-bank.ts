// Each split is a fifth-order Butterworth made of two all-pass sections, which gives both halves of a band at
// half its rate, and twice as loud. The upper half comes out with its spectrum mirrored.
// A section is in direct form II, with one number to remember, so that six fit in registers.
// Digital silence would decay into denormal numbers, which are slow, so each frame adds a faint hum.
// The memory is stored in each frame: code after a long loop has never run when V8 compiles it, and undoes that.
// The loops copy these into registers: Hermes would look a module's constant up for every sample.
const COEFFICIENTS = { EARLY: 0.52786405, LATE: 0.10557281, HUM: 1e-18 };

/** What a split remembers from one stretch of its input to the next. */
export const newMemory = (splits: number): Float64Array => new Float64Array(2 * splits);

/** The lower half as samples, and both as each frame's sum of squares. */
export interface Halves {
  readonly lower: Float32Array;
  readonly lowerEnergy: Float32Array;
  readonly upperEnergy: Float32Array;
}

/** Splits a band in two, over all the frames that the energies have room for. */
export function splitInTwo(input: Float32Array, out: Halves, memory: Float64Array): void {
  const { lower, lowerEnergy, upperEnergy } = out;
  const { EARLY, LATE, HUM } = COEFFICIENTS;
  const frames = upperEnergy.length;
  const perFrame = (lower.length / frames) | 0;
  for (let frame = 0, to = 0, from = 0; frame < frames; frame++) {
    let early = memory[0] + HUM;
    let late = memory[1] + HUM;
    let lowerSum = 0;
    let upperSum = 0;
    for (const end = to + perFrame; to < end; to++, from += 2) {
      const nextEarly = input[from] - EARLY * early;
      const nextLate = input[from + 1] - LATE * late;
      const earlyOut = EARLY * nextEarly + early;
      const lateOut = LATE * nextLate + late;
      early = nextEarly;
      late = nextLate;
      const low = lateOut + earlyOut;
      const high = lateOut - earlyOut;
      lower[to] = low;
      lowerSum += low * low;
      upperSum += high * high;
    }
    memory[0] = early;
    memory[1] = late;
    lowerEnergy[frame] = lowerSum;
    upperEnergy[frame] = upperSum;
  }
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
  for (let frame = 0, to = 0, from = 0; frame < frames; frame++) {
    let early = memory[0] + HUM;
    let late = memory[1] + HUM;
    let lowEarly = memory[2] + HUM;
    let lowLate = memory[3] + HUM;
    let highEarly = memory[4] + HUM;
    let highLate = memory[5] + HUM;
    let thirdSum = 0;
    let fourthSum = 0;
    for (const end = to + perFrame; to < end; to++, from += 4) {
      const midEarly = input[from] - EARLY * early;
      const midLate = input[from + 1] - LATE * late;
      let earlyOut = EARLY * midEarly + early;
      let lateOut = LATE * midLate + late;
      const low = lowEarly + EARLY * (lowEarly = lateOut + earlyOut - EARLY * lowEarly);
      const high = highEarly + EARLY * (highEarly = lateOut - earlyOut - EARLY * highEarly);

      early = input[from + 2] - EARLY * midEarly;
      late = input[from + 3] - LATE * midLate;
      earlyOut = EARLY * early + midEarly;
      lateOut = LATE * late + midLate;
      const nextLow = lowLate + LATE * (lowLate = lateOut + earlyOut - LATE * lowLate);
      const nextHigh = highLate + LATE * (highLate = lateOut - earlyOut - LATE * highLate);

      first[to] = nextLow + low;
      second[to] = nextLow - low;
      const third = nextHigh - high;
      const fourth = nextHigh + high;
      thirdSum += third * third;
      fourthSum += fourth * fourth;
    }
    thirdEnergy[frame] = thirdSum;
    fourthEnergy[frame] = fourthSum;
    memory[0] = early;
    memory[1] = late;
    memory[2] = lowEarly;
    memory[3] = lowLate;
    memory[4] = highEarly;
    memory[5] = highLate;
  }
}
