import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';
import { folderNumbersSchema } from '@/core/catalog/folder-numbers';
import { timeSchema } from '@/lib/stored-data';

import { AI_MODELS } from './ai-models';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const SORTS = ['date', 'name'] as const;

export type Sort = (typeof SORTS)[number];

const dated = <Value extends z.ZodType>(value: Value) =>
  z.object({ value, changedAt: timeSchema }).optional();

/**
 * The settings that the player changed, each with its own time: picking a language on a new phone must
 * not outdate the folder numbers in the backup.
 */
export const portableChoicesSchema = z.object({
  language: dated(z.enum(LANGUAGE_CHOICES)),
  aiModel: dated(z.string()),
  sort: dated(z.enum(SORTS)),
  folderNumbers: dated(folderNumbersSchema),
  rockConfirmed: dated(z.boolean()),
});

/** With those that describe this device, which no backup carries. */
export const choicesSchema = portableChoicesSchema.extend({
  backupEnabled: dated(z.boolean()),
  lastBackupAt: dated(timeSchema.nullable()),
});

export type PortableChoices = z.infer<typeof portableChoicesSchema>;
export type Choices = z.infer<typeof choicesSchema>;
export type Settings = { readonly [Name in keyof Choices]-?: NonNullable<Choices[Name]>['value'] };

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  aiModel: AI_MODELS[0].id,
  sort: 'date',
  folderNumbers: {},
  rockConfirmed: false,
  backupEnabled: true,
  lastBackupAt: null,
};

export const PORTABLE_SETTINGS = portableChoicesSchema.keyof().options;

/** The portable choices of `incoming` that were made later than those `held`. */
export function laterChoices(held: PortableChoices, incoming: PortableChoices): PortableChoices {
  const later = PORTABLE_SETTINGS.filter(
    (name) => (incoming[name]?.changedAt ?? '') > (held[name]?.changedAt ?? ''),
  );
  return Object.fromEntries(later.map((name) => [name, incoming[name]]));
}
