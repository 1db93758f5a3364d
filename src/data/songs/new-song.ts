import { randomUUID } from 'expo-crypto';

import { plainLine } from '@/lib/plain-text';

import type { Analysis, FileSource, Song, TappedRhythm } from './song';
import { titleFromFileName } from './title';

export type NewSong = Pick<Song, 'id' | 'createdAt' | 'source' | 'analysis' | 'title'>;

const identity = () => ({ id: randomUUID(), createdAt: new Date().toISOString() });

export const songFromFile = (file: Omit<FileSource, 'kind'>, analysis: Analysis): NewSong => ({
  ...identity(),
  source: { kind: 'file', ...file },
  analysis,
  title: titleFromFileName(file.fileName),
});

export const tappedSong = (title: string, rhythm: TappedRhythm): NewSong => ({
  ...identity(),
  source: { kind: 'tapped', rhythm },
  analysis: null,
  title: plainLine(title),
});
