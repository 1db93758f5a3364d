import type { Href } from 'expo-router';

import type { SongFile } from '@/core/audio/types';
import { titleFromFileName } from '@/data/songs/title';

/** Where the player taps in a song whose file had no beat to find. */
export const tapInRoute = ({ name }: SongFile): Href => ({
  pathname: '/song/new',
  params: { title: titleFromFileName(name) },
});
