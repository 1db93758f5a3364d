import { z } from 'zod';

import { CARD_ID } from '@/data/pedal/stored-card';

export type EntriesByCollection = Readonly<Record<string, readonly { readonly id: string }[]>>;

/** A backup of format 1, as the entries that a device of that format stores. */
export const format1BackupSchema = z
  .object({
    format: z.literal(1),
    settings: z.record(z.string(), z.looseObject({})),
    card: z.looseObject({}).optional(),
    purgedIds: z.array(z.string()),
    analyses: z.array(z.looseObject({ id: z.string() })),
  })
  .transform(({ format, settings, card, purgedIds, analyses }): { collections: EntriesByCollection } => ({
    collections: {
      songs: [...analyses, ...purgedIds.map((id) => ({ format, id, purged: true }))],
      settings: Object.entries(settings).map(([id, setting]) => ({ ...setting, format, id })),
      card: card ? [{ ...card, id: CARD_ID }] : [],
    },
  }));
