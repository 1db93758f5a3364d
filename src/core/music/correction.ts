import { z } from 'zod';

import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from './pedal-tempo';
import { FEELS, GROOVES, SONG_TIME_SIGS } from './rhythm';

/** What the player overruled. A song that is as detected has no correction (null). */
export const correctionSchema = z.object({
  /** The tapped beat: the dotted quarter in 6/8 and 12/8. */
  beatBpm: z.number().min(PEDAL_MIN_BPM).max(PEDAL_MAX_BPM).optional(),
  timeSig: z.enum(SONG_TIME_SIGS).optional(),
  groove: z.enum(GROOVES).optional(),
  feel: z.enum(FEELS).optional(),
});

export type Correction = Readonly<z.infer<typeof correctionSchema>>;
