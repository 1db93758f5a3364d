import { constants } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { analyzeSong } from '@/core/analysis/analyze-song';
import type { AnalysisProblem, HeardSong } from '@/core/analysis/types';
import { audioDecoder } from '@/core/audio/audio-decoder';
import { MAX_FILE_GB, MIN_SECONDS } from '@/core/audio/limits';
import type { Catalog } from '@/core/catalog/types';
import { cardVersions } from '@/core/ranking/card-versions';
import { adviceStrength, rankPatterns, ratePattern, suggestPattern } from '@/core/ranking/rank-patterns';
import type { AdviceStrength, RankItem } from '@/core/ranking/types';
import { titleFromFileName } from '@/data/songs/title';

export interface Report extends HeardSong {
  readonly title: string;
  readonly ranking: readonly RankItem[];
  readonly strength: AdviceStrength;
  /** The card's own songs of this title. */
  readonly cardVersions: readonly RankItem[];
  /** What the app would show until the player chooses. */
  readonly suggestion: RankItem;
  /** Everything after decoding. */
  readonly analysisMs: number;
}

const PROBLEMS: Record<AnalysisProblem, string> = {
  unsupportedFormat: 'Unsupported format: use MP3, M4A, AAC, WAV, AIFF or FLAC',
  unreadable: 'Unsupported or unreadable file',
  damaged: 'The file is damaged: too much of it cannot be read',
  protected: 'The file is copy-protected',
  tooLarge: `The file is too large: the limit is ${MAX_FILE_GB} GB`,
  tooShort: `The audio is too short: it takes at least ${MIN_SECONDS} seconds`,
  noSpace: 'There is not enough free storage',
  silent: 'The audio is silent',
  noPulse: 'No steady pulse was found',
  cancelled: 'Cancelled',
};

async function problemWithPath(path: string): Promise<string | null> {
  try {
    await access(path, constants.R_OK);
    return (await stat(path)).isFile() ? null : 'Not a file';
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EACCES' ? 'Permission denied' : 'No such file';
  }
}

/** Gives the reason in words for a file that cannot be analyzed. */
export async function analyzeFile(path: string, catalog: Catalog): Promise<Report | string> {
  const error = await problemWithPath(path);
  if (error) return error;

  let decodedAt = 0;
  const onStage = (stage: string) => {
    if (stage === 'tempo') decodedAt ||= performance.now();
  };
  const outcome = await analyzeSong(audioDecoder, { uri: path, name: basename(path) }, { onStage });
  if (!outcome.ok) return PROBLEMS[outcome.problem];
  const { rhythm } = outcome;
  const title = titleFromFileName(basename(path));
  const ranking = rankPatterns(rhythm, catalog);
  return {
    ...outcome,
    title,
    ranking,
    strength: adviceStrength(rhythm, ranking[0]),
    cardVersions: cardVersions(title, catalog).map((pattern) => ratePattern(rhythm, pattern)),
    get suggestion() {
      return suggestPattern(rhythm, title, catalog);
    },
    analysisMs: performance.now() - decodedAt,
  };
}
