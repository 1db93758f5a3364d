import { z } from 'zod';

import { SNARE_VOICES, TIMEKEEPERS } from './drum-part';
import {
  BEAT_UNITS,
  DRIFT_DIRECTIONS,
  FEELS,
  GROOVES,
  METERS,
  SONG_TIME_SIGS,
  SWING_UNITS,
  type Rhythm,
} from './rhythm';

// Wider than what the engine finds, so that tuning the engine never makes a saved song unreadable.
const tempo = z.number().min(1).max(1000);
const confidence = z.int().min(0).max(100);
const accents = z.string().regex(/^\d{0,64}$/);

const row = z.string().regex(/^\d{1,128}$/);
const seconds = z.number().min(0);
const stepGrid = z.object({ bars: z.literal([1, 2]), stepsPerQuarter: z.literal([3, 4, 6]) });

const drumPartSchema = z
  .object({
    loops: z
      .array(
        stepGrid.extend({
          kick: row,
          snare: row,
          hat: row,
          timekeeper: z.enum(TIMEKEEPERS),
          snareVoice: z.enum(SNARE_VOICES),
        }),
      )
      .readonly(),
    sections: z
      .array(z.object({ fromSec: seconds, toSec: seconds, loop: z.int().min(0).nullable() }))
      .readonly(),
    accompaniment: stepGrid.extend({ bass: row, strum: row }).nullable(),
    drive: z.number().min(0).max(1),
  })
  .refine(({ loops, sections }) => sections.every(({ loop }) => loop === null || loop < loops.length));

export const rhythmSchema = z.object({
  bpm: tempo,
  beatUnit: z.enum(BEAT_UNITS),
  bpmConfidence: confidence,
  alternativeBpm: tempo.nullable(),
  alternative: z
    .object({ bpm: tempo, beatUnit: z.enum(BEAT_UNITS), timeSig: z.enum(SONG_TIME_SIGS) })
    .nullish(),
  tempoDrift: z
    .object({ minBpm: tempo, maxBpm: tempo, direction: z.enum(DRIFT_DIRECTIONS).optional() })
    .nullable(),
  meter: z.enum(METERS),
  timeSig: z.enum(SONG_TIME_SIGS),
  meterConfidence: confidence,
  alternativeTimeSig: z.enum(SONG_TIME_SIGS),
  groove: z.enum(GROOVES),
  grooveConfidence: confidence,
  feel: z.enum(FEELS),
  swingRatio: z.number(),
  swingUnit: z.enum(SWING_UNITS).nullable(),
  feelConfidence: confidence,
  features: z.object({
    onsetStrength: z.object({ mean: z.number(), peak: z.number() }),
    hatsPerQuarter: z.number(),
    drumPresence: z.number(),
    kickAccents: accents,
    snareAccents: accents,
  }),
  drumPart: drumPartSchema.optional(),
}) satisfies z.ZodType<Rhythm>;
