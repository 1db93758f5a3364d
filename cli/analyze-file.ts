import { constants } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { analyzeSong } from '@/core/analysis/analyze-song';
import type { AnalysisProblem } from '@/core/analysis/types';
import { audioDecoder } from '@/core/audio/audio-decoder';
import { MAX_FILE_GB, MIN_SECONDS } from '@/core/audio/limits';
import type { Catalog } from '@/core/catalog/types';
import type { Rhythm } from '@/core/music/rhythm';
import { rankPatterns } from '@/core/ranking/rank-patterns';

export interface Report {
  readonly durationSec: number;
  readonly rhythm: Rhythm;
  readonly ranking: ReturnType<typeof rankPatterns>;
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

export async function analyzeFile(path: string, catalog: Catalog): Promise<Report | { error: string }> {
  const error = await problemWithPath(path);
  if (error) return { error };

  let decodedAt = 0;
  const onStage = (stage: string) => {
    if (stage === 'tempo') decodedAt ||= performance.now();
  };
  const outcome = await analyzeSong(audioDecoder, { uri: path, name: basename(path) }, { onStage });
  if (!outcome.ok) return { error: PROBLEMS[outcome.problem] };
  const ranking = rankPatterns(outcome.rhythm, catalog);
  return {
    durationSec: outcome.audio.durationSec,
    rhythm: outcome.rhythm,
    ranking,
    analysisMs: performance.now() - decodedAt,
  };
}
