const STEP_SECONDS = 0.02;

function loudness({ samples, sampleRate }, delay: number) {
  return Array.from({ length: 10 / STEP_SECONDS }, (_, step) => {
    const [start, end] = [step, step + 1].map((at) => Math.round((at * STEP_SECONDS + delay) * sampleRate));
    let energy = 0;
    for (let i = start; i < end; i++) energy += samples[i] ** 2;
    return Math.sqrt(energy / (end - start));
  });
}

/** How far the loudness of the first 10 s strays from the reference's, allowing for an encoder's delay. 0 is the same. */
export function loudnessError(audio, reference) {
  const expected = loudness(reference, 0);
  const errors = Array.from({ length: 80 }, (_, step) =>
    Math.hypot(...loudness(audio, step * 0.002).map((level, at) => level - expected[at])),
  );
  return Math.min(...errors) / Math.hypot(...expected);
}
