import { z } from 'zod';

import { correctionSchema } from '@/core/music/correction';
import type { Rhythm } from '@/core/music/rhythm';
import { rhythmSchema } from '@/core/music/rhythm-schema';
import { formatSchema, timeSchema } from '@/lib/stored-data';

import { titleProblem } from './title';

const aiResultSchema = z.object({
  genre: z.string(),
  ranking: z.array(z.object({ patternId: z.string(), reason: z.string() })),
  tips: z.array(z.string()),
  model: z.string(),
  at: timeSchema,
  /** Why the latest re-run failed, when this is the result of an earlier run. */
  errorCode: z.string().nullable(),
});

export const analysisIdSchema = z.guid();

export const analysisSchema = z.object({
  format: formatSchema,
  id: analysisIdSchema,
  title: z.string().refine((title) => titleProblem(title) === null),
  sourceFileName: z.string(),
  durationSec: z.number().nonnegative(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  ...rhythmSchema.shape,
  correction: correctionSchema.nullable(),
  /** `pending` lives in memory only, so a stopped app leaves nothing waiting. */
  aiStatus: z.enum(['none', 'done', 'failed']),
  aiResult: aiResultSchema.nullable(),
  /** True during the undo window. */
  deleted: z.boolean(),
});

export type AiResult = z.infer<typeof aiResultSchema>;

/** A saved song, with its rhythm as detected. Its ranking is derived from the catalog in use. */
export type Analysis = Readonly<z.infer<typeof analysisSchema>> & Rhythm;
