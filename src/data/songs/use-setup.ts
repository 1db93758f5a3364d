import { catalogStore } from '@/data/pedal/catalog-store';
import { useStore } from '@/hooks/use-store';

import type { Song } from './song';
import { songSetup } from './song-setup';

export const useSetup = (song: Song) => songSetup(song, useStore(catalogStore));
