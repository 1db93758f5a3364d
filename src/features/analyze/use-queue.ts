import { useTranslation } from 'react-i18next';

import { songStore } from '@/data/songs/song-store';
import { useStore } from '@/hooks/use-store';

import { queueStore } from './file-queue';
import { countEntries } from './queue-entry';

export function useQueue() {
  const { t } = useTranslation();
  const entries = useStore(queueStore);
  const songs = useStore(songStore).items;
  const counts = countEntries(entries, songs);
  const summary = t(counts.pending > 0 ? 'queue.working' : 'queue.ready', {
    ...counts,
    current: counts.finished + 1,
  });
  return { entries, songs, counts, summary };
}
