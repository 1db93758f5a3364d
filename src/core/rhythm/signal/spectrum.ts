import { OCTAVES, POWER_SCALES } from './bands';
import type { Excerpt } from './excerpts';
import { measureChroma } from './harmony';
import { shortTimeFft } from './short-time-fft';
import { filterStretches } from './song-bands';
import { SAMPLES_PER_FRAME } from './timebase';
import { eachInSlices } from '../sliced';
import type { Sliced } from '../types';

const FFT_SIZE = 256;
/** In bins of 21.5 Hz: 30, 75, 120, 180, 270, 400, 630, 1,000, 1,650 and 2,750 Hz. */
const BAND_EDGES = [2, 4, 6, 9, 13, 19, 30, 48, 78, 128];
const FFT_BANDS = BAND_EDGES.length - 1;
/** Four more, from the filter bank alone: up to 4.1, 5.5, 8.3 and 11 kHz. */
export const BAND_COUNT = FFT_BANDS + 4;
/** Powers this far under the excerpt's own count as silence, so that its level does not matter. */
const BIN_FLOOR = 3e-5;
const BAND_FLOOR = 1e-6;

export interface Spectrum {
  /** For each band and frame, the log power above the floor. */
  readonly levels: readonly Float32Array[];
  /** For each band and frame, how much the log power of its partials rose over two frames. */
  readonly rises: readonly Float32Array[];
  readonly chroma: Float32Array;
}

function measureTreble(energy: Float32Array, scale: number, levels: Float32Array, rises: Float32Array) {
  // Two frames from this one on, to line up with the longer window of the FFT bands.
  for (let frame = 0, tick = 0, end = levels.length - 1; frame < end; frame++, tick += 2) {
    const level = Math.log(
      1 + (energy[tick] + energy[tick + 1] + energy[tick + 2] + energy[tick + 3]) * scale,
    );
    levels[frame] = level;
    if (frame > 1 && level > levels[frame - 2]) rises[frame] = level - levels[frame - 2];
  }
}

function measureBins(
  bins: Float64Array,
  power: number,
  history: Float32Array,
  frame: number,
  out: Omit<Spectrum, 'chroma'>,
) {
  const binScale = 1 / (BIN_FLOOR * power);
  for (let band = 0; band < FFT_BANDS; band++) {
    const from = BAND_EDGES[band];
    const to = BAND_EDGES[band + 1];
    let energy = 0;
    let rise = 0;
    let growth = 1;
    for (let bin = from; bin < to; bin++) {
      const binPower = bins[bin];
      const lifted = 1 + binPower * binScale;
      const ratio = lifted / history[bin];
      // Multiplying first spares a logarithm for each bin. No branch, since half of them rise, at random.
      if ((growth *= 1 + (ratio - 1) * +(ratio > 1)) > 1e200) {
        rise += Math.log(growth);
        growth = 1;
      }
      history[bin] = lifted;
      energy += binPower;
    }
    out.levels[band][frame] = Math.log(1 + energy / (BAND_FLOOR * power));
    out.rises[band][frame] = frame < 2 ? 0 : (rise + Math.log(growth)) / (to - from);
  }
}

export function* measureSpectrum({ audio, rms, bands }: Excerpt): Sliced<Spectrum> {
  const { energies, body, notes } = yield* bands?.() ?? filterStretches(audio)(0, Infinity);
  const frames = Math.floor((body.samples.length * body.stride) / SAMPLES_PER_FRAME);
  const curves = () => Array.from({ length: BAND_COUNT }, () => new Float32Array(frames));
  const out = { levels: curves(), rises: curves() };
  const power = rms * rms;

  for (let band = FFT_BANDS; band < BAND_COUNT; band++) {
    const source = OCTAVES + band - FFT_BANDS;
    const scale = POWER_SCALES[source] / (4 * BAND_FLOOR * power);
    measureTreble(energies[source], scale, out.levels[band], out.rises[band]);
  }

  const binsAround = shortTimeFft(body, FFT_SIZE);
  const histories = [new Float32Array(FFT_SIZE / 2).fill(1), new Float32Array(FFT_SIZE / 2).fill(1)];
  yield* eachInSlices('spectrum', frames, (frame) =>
    measureBins(binsAround(frame * SAMPLES_PER_FRAME), power, histories[frame % 2], frame, out),
  );
  return { ...out, chroma: yield* measureChroma(notes, frames) };
}
