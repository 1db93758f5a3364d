import { z } from 'zod';

import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from './pedal-tempo';
import { BEAT_UNITS, FEELS, GROOVES, SONG_TIME_SIGS, SWING_UNITS } from './rhythm';
import { QUARTERS_PER_DOTTED_QUARTER } from './time-signature';

/** What the player overruled. A song that is as detected has no correction (null). */
export const correctionSchema = z.object({
  /** The bar's own beat: the dotted quarter in 6/8 and 12/8. */
  beatBpm: z
    .number()
    .min(Math.floor(PEDAL_MIN_BPM / QUARTERS_PER_DOTTED_QUARTER))
    .max(PEDAL_MAX_BPM)
    .optional(),
  timeSig: z.enum(SONG_TIME_SIGS).optional(),
  groove: z.enum(GROOVES).optional(),
  feel: z.enum(FEELS).optional(),

  // Format 1 has none of these.
  /** What the tempo of a 6/8 or 12/8 song is shown in. */
  beatUnit: z.enum(BEAT_UNITS).optional(),
  /** The meter in which the tempo was found. Every other is converted from it, so that no round trip drifts. */
  countedIn: z.enum(['duple', 'triple', 'compound', 'odd']).optional(),
  swingUnit: z.enum(SWING_UNITS).optional(),
  /** How many of the corrected beats the true bar line lies after the one that was heard. */
  downbeatShift: z.number().positive().optional(),
});

export type Correction = Readonly<z.infer<typeof correctionSchema>>;
