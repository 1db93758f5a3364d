import type { Correction } from '@/core/music/correction';
import { amendCorrection, type CorrectionStep } from '@/core/music/correction-steps';

import { retimedChoice } from './choose-pattern';
import type { Song, TappedRhythm } from './song';
import { songStore } from './song-store';
import { restated } from './stated-rhythm';

type RhythmEdit = Partial<Pick<Song, 'correction' | 'source'>>;

const editRhythm = (songId: string, edit: (song: Song) => RhythmEdit) =>
  songStore.edit(songId, (song) => {
    const change = edit(song);
    return { ...change, chosenPattern: retimedChoice(song, { ...song, ...change }) };
  });

/** Takes one step from the correction that is stored when its turn comes, or from the one given. */
export const correctSong = (songId: string, step: CorrectionStep, from?: Correction | null) =>
  editRhythm(songId, ({ analysis, correction }) =>
    analysis
      ? { correction: amendCorrection(analysis.rhythm, from === undefined ? correction : from, step) }
      : {},
  );

export const resetCorrection = (songId: string) => editRhythm(songId, () => ({ correction: null }));

/** Changes a song without a file. */
export const restateSong = (songId: string, change: (rhythm: TappedRhythm) => Partial<TappedRhythm>) =>
  editRhythm(songId, ({ source }) =>
    source.kind === 'tapped'
      ? { source: { ...source, rhythm: restated(source.rhythm, change(source.rhythm)) } }
      : {},
  );
