import type { TFunction } from 'i18next';

import { runningTime, type SetSong } from '@/data/sets/set-songs';
import { setsHolding } from '@/data/sets/set-store';

const MOST_NAMES = 5;

function describeLength(seconds: number, t: TFunction): string {
  const total = Math.max(1, Math.round(seconds / 60));
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  return t(parts.hours > 0 ? 'sets.hours' : 'sets.minutes', parts);
}

/** "25 songs · 1 h 32 min". */
export function describeSet(setSongs: readonly SetSong[], t: TFunction): string {
  const { seconds, untimed } = runningTime(setSongs);
  const songs = t('sets.songs', { count: setSongs.length });
  if (seconds === 0) return songs;
  const time = describeLength(seconds, t);
  return `${songs} · ${untimed > 0 ? t('sets.plusUntimed', { time, untimed }) : time}`;
}

/** Which sets a song leaves with its deletion, asked before it or told after it. Null when it is in none. */
export function describeHolders(songId: string, when: 'willLeave' | 'heldBy', t: TFunction): string | null {
  const sets = setsHolding(songId);
  if (sets.length === 0) return null;
  const names = sets.slice(0, MOST_NAMES).map(({ name }) => t('sets.quoted', { name }));
  if (sets.length > MOST_NAMES) names.push('…');
  return t(`sets.${when}`, { count: sets.length, names: names.join(', ') });
}
