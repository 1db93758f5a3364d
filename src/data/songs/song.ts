import { z } from 'zod';

import { chosenPatternSchema } from '@/core/catalog/chosen-pattern';
import { correctionSchema } from '@/core/music/correction';
import { rhythmSchema } from '@/core/music/rhythm-schema';
import { timeSchema } from '@/lib/stored-data';

import { titleProblem } from './title';

const fileSourceSchema = z.object({
  kind: z.literal('file'),
  fileName: z.string(),
  durationSec: z.number().nonnegative(),
  /** Tells the same file under another name. Songs of format 1 have none. */
  fingerprint: z.string().optional(),
});

const tappedSourceSchema = z.object({
  kind: z.literal('tapped'),
  rhythm: rhythmSchema.pick({
    bpm: true,
    beatUnit: true,
    timeSig: true,
    groove: true,
    feel: true,
    swingUnit: true,
  }),
});

const analysisSchema = z.object({ engineVersion: z.int().min(1), rhythm: rhythmSchema });

export const askedAboutSchema = rhythmSchema
  .pick({ bpm: true, timeSig: true, groove: true, feel: true })
  .extend({ correction: correctionSchema.nullable() });

const aiResultSchema = z.object({
  genre: z.string(),
  ranking: z.array(z.object({ patternId: z.string(), reason: z.string() })),
  tips: z.array(z.string()),
  model: z.string(),
  at: timeSchema,
  /** The song as it stood then, which tells when the advice is outdated. */
  askedAbout: askedAboutSchema,
});

const aiFailureSchema = z.object({ problem: z.string().nullable(), at: timeSchema });

const songValuesSchema = z
  .object({
    id: z.guid(),
    createdAt: timeSchema,
    updatedAt: z.string(),
    source: z.discriminatedUnion('kind', [fileSourceSchema, tappedSourceSchema]),
    /** What was detected in the file. A tapped song has none. */
    analysis: analysisSchema.nullable().default(null),

    // The player's own.
    title: z.string().refine((title) => titleProblem(title) === null),
    correction: correctionSchema.nullable().default(null),
    chosenPattern: chosenPatternSchema.nullable().default(null),
    notes: z.string().default(''),
    aiResult: aiResultSchema.nullable().default(null),

    /** Why this device's latest AI request failed. */
    aiFailure: aiFailureSchema.nullable().default(null),
  })
  .refine(({ source, analysis }) => source.kind === 'tapped' || analysis !== null);

/** Compiled, since start-up reads every song. */
export const songSchema = z.compile(songValuesSchema);

/** Its ranking is not stored: it is derived from the catalog in use. */
export type Song = Readonly<z.infer<typeof songSchema>>;
export type FileSource = z.infer<typeof fileSourceSchema>;
export type TappedRhythm = z.infer<typeof tappedSourceSchema>['rhythm'];
export type Analysis = z.infer<typeof analysisSchema>;
export type AiResult = z.infer<typeof aiResultSchema>;
