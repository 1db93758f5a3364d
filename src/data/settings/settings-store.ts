import { z } from 'zod';

import { createQueue } from '@/lib/promises';
import { storage } from '@/lib/storage';
import { createStore } from '@/lib/store';
import { FORMAT, formatSchema, parseJson, timeAfter } from '@/lib/stored-data';

import {
  choicesSchema,
  DEFAULT_SETTINGS,
  laterChoices,
  type Choices,
  type PortableChoices,
  type Settings,
} from './settings';

const PREFIX = 'setting:';
const entrySchema = z.looseObject({ format: formatSchema });

export const settingsStore = createStore(DEFAULT_SETTINGS);

let choices: Choices = {};
const inTurn = createQueue();

export const currentChoices = () => choices;

function adopt(adopted: Choices) {
  choices = { ...choices, ...adopted };
  const values = Object.entries(adopted).map(([name, { value }]) => [name, value]);
  settingsStore.set({ ...settingsStore.get(), ...Object.fromEntries(values) });
}

async function save(changed: Choices): Promise<'notSaved' | null> {
  if (Object.keys(changed).length === 0) return null;
  const saved = await storage.write(
    Object.entries(changed).map(([name, choice]) => [
      PREFIX + name,
      JSON.stringify({ format: FORMAT, ...choice }),
    ]),
  );
  if (!saved) return 'notSaved';
  adopt(changed);
  return null;
}

/** Each setting has its own key, so one that is damaged falls back to its default alone. */
export const loadSettings = () =>
  inTurn(async () => {
    const entries = await storage.read(PREFIX).catch(() => []);
    const readable = entries.map(([key, text]) => {
      const entry = entrySchema.safeParse(parseJson(text)).data ?? null;
      return choicesSchema.safeParse({ [key.slice(PREFIX.length)]: entry }).data;
    });
    const loaded: Choices = Object.assign({}, ...readable);
    // Without the player's folder numbers the addresses may be wrong, so the question about Rock comes back.
    if (!loaded.folderNumbers && entries.some(([key]) => key === `${PREFIX}folderNumbers`))
      delete loaded.rockConfirmed;
    adopt(loaded);
  });

export const changeSettings = (changes: Partial<Settings>) =>
  inTurn(() => {
    const changed = (Object.keys(changes) as (keyof Settings)[]).map((name) => [
      name,
      { value: changes[name], changedAt: timeAfter(choices[name]?.changedAt) },
    ]);
    return save(Object.fromEntries(changed));
  });

export const importChoices = (incoming: PortableChoices) =>
  inTurn(() => save(laterChoices(choices, incoming)));
