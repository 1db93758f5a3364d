import { useKeepAwake } from 'expo-keep-awake';
import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { closeQueue, loadUnfinishedQueue, queueOpenStore, queueStore } from '@/features/analyze/file-queue';
import { whenSongSaved } from '@/features/analyze/file-to-song';
import { isPending } from '@/features/analyze/queue-entry';
import { QueuePanel } from '@/features/analyze/queue-panel';
import { keepExcerpts } from '@/features/listen/excerpt-cache';
import { AddToSetSheet } from '@/features/sets/add-to-set-sheet';
import { useStore } from '@/hooks/use-store';

whenSongSaved((songId, heard) => keepExcerpts(songId, heard.audio, heard));

/** A phone that locks itself would halt the queue. */
function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function QueueWithSets() {
  const [songIds, setSongIds] = useState<string[] | null>(null);
  return (
    <QueuePanel onMakeSet={setSongIds}>
      {songIds && <AddToSetSheet songIds={songIds} onClose={() => setSongIds(null)} onOpenSet={closeQueue} />}
    </QueuePanel>
  );
}

/** The sheet steps aside for a song that is opened from it, and is there again after Back. */
export function AnalysisQueue() {
  const isOpen = useStore(queueOpenStore);
  const isWorking = useStore(queueStore).some(isPending);
  const overTabs = useSegments()[0] === '(tabs)';
  useEffect(() => void loadUnfinishedQueue(), []);
  return (
    <>
      {isWorking && <StayAwake />}
      {isOpen && overTabs && <QueueWithSets />}
    </>
  );
}
