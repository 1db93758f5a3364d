import { z } from 'zod';

import { createCollection } from '@/data/collection/collection';
import { createRecord } from '@/data/collection/record';
import { keysWithPrefix } from '@/data/collection/record-storage';
import { deriveStore } from '@/lib/store';
import { timeSchema } from '@/lib/stored-data';

import { DEFAULT_SETTINGS, DEVICE_SETTINGS, settingsSchema, type Settings } from './settings';

const knownSchemas = new Map<string, z.ZodType>(Object.entries(settingsSchema.shape));

// A later release's setting is kept, whatever it holds.
const settingSchema = z
  .object({ id: z.string(), value: z.unknown() })
  .refine(({ id, value }) => knownSchemas.get(id)?.safeParse(value).success ?? true);

const format1Schema = z.object({ value: z.unknown(), changedAt: timeSchema });

/** One record a setting, so that one that is damaged falls back to its default alone. */
export const settingRecords = createCollection({
  name: 'settings',
  schema: settingSchema,
  fromFormat1(json, id) {
    const value = format1Schema.safeParse(json).data;
    return value && createRecord(id, { value });
  },
  storage: keysWithPrefix('setting:'),
  localIds: DEVICE_SETTINGS,
});

export const settingsStore = deriveStore([settingRecords], (): Settings => {
  const { items, damagedIds } = settingRecords.get();
  const known = [...items.values()].filter(({ id }) => knownSchemas.has(id));
  const settings = { ...DEFAULT_SETTINGS, ...Object.fromEntries(known.map(({ id, value }) => [id, value])) };
  // Without the player's folder numbers the addresses may be wrong, so the question about Rock comes back.
  return damagedIds.has('folderNumbers') ? { ...settings, rockConfirmed: false } : settings;
});

export const changeSettings = (changes: Partial<Settings>) =>
  settingRecords.put(Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, { value }])));
