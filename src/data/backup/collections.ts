import type { AnyCollection } from '@/data/collection/collection';
import { cardRecords } from '@/data/pedal/card-store';
import { setStore } from '@/data/sets/set-store';
import { settingRecords } from '@/data/settings/settings-store';
import { songStore } from '@/data/songs/song-store';

/** Listing a collection here is all that it takes to load it at start-up, back it up and restore it. */
export const COLLECTIONS: readonly AnyCollection[] = [songStore, setStore, settingRecords, cardRecords];
