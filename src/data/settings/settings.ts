import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';
import { folderNumbersSchema } from '@/core/catalog/folder-numbers';
import { timeSchema } from '@/lib/stored-data';

import { AI_MODELS } from './ai-models';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const SORTS = ['date', 'name'] as const;
export const MIDI_CHANNELS = 16;

export type Sort = (typeof SORTS)[number];

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).default('system'),
  aiModel: z.string().default(AI_MODELS[0].id),
  sort: z.enum(SORTS).default('date'),
  folderNumbers: folderNumbersSchema.default({}),
  rockConfirmed: z.boolean().default(false),
  midiChannel: z.int().min(1).max(MIDI_CHANNELS).default(1),
  backupEnabled: z.boolean().default(true),
  lastBackupAt: timeSchema.nullable().default(null),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** These describe one device, so no backup carries them. */
export const DEVICE_SETTINGS: readonly string[] = [
  'backupEnabled',
  'lastBackupAt',
] satisfies (keyof Settings)[];
