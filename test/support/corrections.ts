import { applyCorrection } from '@/core/music/apply-correction';
import { amendCorrection, isPlayable } from '@/core/music/correction-steps';

/**
 * Presses the controls in turn, as far as the screen allows. A number stands for Half or Double, and a
 * function makes its step from the rhythm that is shown.
 */
export function press(detected, ...steps) {
  const correction = steps.reduce((soFar, given) => {
    const shown = applyCorrection(detected, soFar);
    const step =
      typeof given === 'number' ? { scale: given } : typeof given === 'function' ? given(shown) : given;
    const allowed = isPlayable(step.pulseBpm ?? shown.bpm * (step.scale ?? 1));
    return allowed ? amendCorrection(detected, soFar, step) : soFar;
  }, null);
  return { correction, ...applyCorrection(detected, correction) };
}
