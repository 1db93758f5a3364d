import type { DrumLoop } from '@/core/music/drum-part';
import type { RhythmFeatures } from '@/core/music/rhythm';
import { readTimeSig } from '@/core/music/time-signature';

import { upTo } from '../part/table';

/** The step of a loop's quarter note that each of its four accent digits stands for. Triplets leave one out. */
const STEPS_OF_DIGITS = { 3: [0, 1, 2, null], 4: [0, 1, 2, 3], 6: [0, 2, 3, 5] };

/** A loop's first bar, four digits to the quarter note as the catalog writes them. No loop gives a silent bar. */
export function accentsOf(
  loop: DrumLoop | undefined,
  timeSig: string,
): Pick<RhythmFeatures, 'kickAccents' | 'snareAccents'> {
  const [kickAccents, snareAccents] = (['kick', 'snare'] as const).map((drum) =>
    upTo(readTimeSig(timeSig).sixteenths)
      .map((digit) => {
        const step = loop ? STEPS_OF_DIGITS[loop.stepsPerQuarter][digit % 4] : null;
        return loop && step !== null ? loop[drum][Math.floor(digit / 4) * loop.stepsPerQuarter + step] : '0';
      })
      .join(''),
  );
  return { kickAccents, snareAccents };
}
