import type { MonoAudio } from './mono-audio';

/** Decoded sound, and where it begins in its song. */
export interface Stretch extends MonoAudio {
  readonly fromSec: number;
}

export const secondsOf = ({ samples, sampleRate }: MonoAudio) => samples.length / sampleRate;

/** Straight lines between the samples will do: it serves a jingle or an advert, not the song. */
function resample({ samples, sampleRate }: MonoAudio, rate: number): Float32Array {
  if (sampleRate === rate) return samples;
  const step = sampleRate / rate;
  return new Float32Array(Math.floor((samples.length - 1) / step)).map((_, i) => {
    const before = Math.floor(i * step);
    return samples[before] + (i * step - before) * (samples[before + 1] - samples[before]);
  });
}

/** Puts each at its own time, at the rate of the longest. What was lost between them is silence, which keeps the beat. */
export function joinStretches(stretches: readonly Stretch[], maxSeconds: number): MonoAudio {
  const longest = stretches.reduce((a, b) => (secondsOf(b) > secondsOf(a) ? b : a));
  const { sampleRate } = longest;
  const endSec = Math.max(...stretches.map((stretch) => stretch.fromSec + secondsOf(stretch)));
  const length = Math.round(Math.min(endSec, maxSeconds) * sampleRate);
  if (stretches.length === 1 && longest.fromSec === 0) {
    return { samples: longest.samples.subarray(0, length), sampleRate };
  }
  const samples = new Float32Array(length);
  for (const stretch of stretches) {
    const place = samples.subarray(Math.round(stretch.fromSec * sampleRate));
    place.set(resample(stretch, sampleRate).subarray(0, place.length));
  }
  return { samples, sampleRate };
}
