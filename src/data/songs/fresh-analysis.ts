import { carryCorrection, correctionToward } from '@/core/music/carry-correction';
import type { Correction } from '@/core/music/correction';
import type { Rhythm } from '@/core/music/rhythm';

import type { Analysis, FileSource, Song } from './song';
import { songStore } from './song-store';

function carriedCorrection({ source, analysis, correction }: Song, fresh: Rhythm): Correction | null {
  if (source.kind === 'tapped') return correctionToward(source.rhythm, fresh);
  return correction && carryCorrection(analysis!.rhythm, correction, fresh);
}

/** Gives a saved song a file and what was heard in it. What the player stated of its rhythm still holds. */
export const saveFreshAnalysis = (songId: string, file: Omit<FileSource, 'kind'>, analysis: Analysis) =>
  songStore.edit(songId, (song) => ({
    source: { ...file, kind: 'file' },
    analysis,
    // Writing null over nothing would date it, and so undo a correction made on another device.
    correction: carriedCorrection(song, analysis.rhythm) ?? (song.correction ? null : undefined),
  }));
