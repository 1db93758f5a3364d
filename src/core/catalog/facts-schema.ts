import { z } from 'zod';

import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from '@/core/music/pedal-tempo';
import { FEELS, GROOVES, SWING_UNITS } from '@/core/music/rhythm';

import { ROLES, type PatternFacts } from './types';

const bpm = z.int().min(PEDAL_MIN_BPM).max(PEDAL_MAX_BPM);
const accents = z.string().regex(/^\d*$/);

export const patternFactsSchema = z.object({
  timeSig: z.string().regex(/^[1-9]\d?\/(1|2|4|8|16)$/),
  groove: z.enum(GROOVES),
  feel: z.enum(FEELS),
  swingUnit: z.enum(SWING_UNITS).nullable(),
  bpmMin: bpm,
  bpmMax: bpm,
  defaultBpm: bpm,
  role: z.enum(ROLES),
  listedSongs: z.int().min(0),
  hatsPerQuarter: z.number().min(0).nullable(),
  kickAccents: accents,
  snareAccents: accents,
  kit: z.string().nullable(),
  parts: z.int().min(1).nullable(),
  hasIntro: z.boolean().nullable(),
  hasOutro: z.boolean().nullable(),
  // Cards imported by the first release have none.
  loops: z.string().nullable().default(null),
}) satisfies z.ZodType<PatternFacts>;
