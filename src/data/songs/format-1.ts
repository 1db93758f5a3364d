import { z } from 'zod';

import { createRecord, type StoredField, type StoredRecord } from '@/data/collection/record';
import { timeSchema } from '@/lib/stored-data';

import { titleFromFileName } from './title';

const RHYTHM_NAMES = new Set(
  [
    ['bpm', 'beatUnit', 'bpmConfidence', 'alternativeBpm', 'tempoDrift'],
    ['meter', 'timeSig', 'meterConfidence', 'alternativeTimeSig'],
    ['groove', 'grooveConfidence', 'feel', 'swingRatio', 'swingUnit', 'feelConfidence', 'features'],
  ].flat(),
);

// Only what the conversion reads. Today's schema checks the rest.
const entrySchema = z.union([
  z.looseObject({
    id: z.string(),
    sourceFileName: z.string(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    aiResult: z.looseObject({ at: timeSchema, errorCode: z.string().nullable() }).nullable(),
  }),
  z.object({ id: z.string(), purged: z.literal(true) }),
]);

const undated = (value: unknown, changedAt: string): StoredField => ({ value, changedAt, undated: true });

/**
 * Format 1 has one time for a whole song. A value that was never edited is dated from the song's creation, so
 * that it overwrites no edit made on another device.
 */
export function songFromFormat1(json: unknown): StoredRecord | undefined {
  const entry = entrySchema.safeParse(json).data;
  if (!entry) return undefined;
  if (!('createdAt' in entry))
    return createRecord(entry.id, { deleted: undated(true, new Date(0).toISOString()) });

  const { format: _, id, createdAt, updatedAt, sourceFileName: fileName, durationSec, ...rest } = entry;
  const { title, correction, aiStatus, aiResult, deleted, ...others } = rest;
  const rhythm: Record<string, unknown> = {};
  const fields: Record<string, StoredField> = {
    createdAt: undated(createdAt, createdAt),
    source: undated({ kind: 'file', fileName, durationSec }, createdAt),
    analysis: undated({ engineVersion: 1, rhythm }, createdAt),
    title: undated(
      title,
      updatedAt > createdAt && title !== titleFromFileName(fileName) ? updatedAt : createdAt,
    ),
  };
  for (const [name, value] of Object.entries(others)) {
    if (RHYTHM_NAMES.has(name)) rhythm[name] = value;
    else fields[name] ??= undated(value, updatedAt);
  }
  if (correction) fields.correction = undated(correction, updatedAt);
  if (aiResult) {
    const { errorCode: _cause, ...result } = aiResult;
    const { bpm, timeSig, groove, feel } = rhythm;
    fields.aiResult = undated(
      { ...result, askedAbout: { bpm, timeSig, groove, feel, correction } },
      result.at,
    );
  }
  if (aiStatus === 'failed') {
    const at = [updatedAt, aiResult?.at ?? ''].sort()[1];
    fields.aiFailure = { value: { problem: aiResult?.errorCode ?? null, at }, changedAt: at, local: true };
  }
  if (deleted) fields.discarded = { value: true, changedAt: updatedAt, local: true };
  return createRecord(id, fields);
}
