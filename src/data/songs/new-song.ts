import { randomUUID } from 'expo-crypto';

import type { Rhythm } from '@/core/music/rhythm';
import { FORMAT } from '@/lib/stored-data';

import type { Analysis } from './song';
import { titleFromFileName } from './title';

interface AnalyzedFile {
  readonly fileName: string;
  readonly durationSec: number;
  readonly rhythm: Rhythm;
}

export function newAnalysis({ fileName, durationSec, rhythm }: AnalyzedFile): Analysis {
  const now = new Date().toISOString();
  return {
    format: FORMAT,
    id: randomUUID(),
    title: titleFromFileName(fileName),
    sourceFileName: fileName,
    durationSec,
    createdAt: now,
    updatedAt: now,
    ...rhythm,
    correction: null,
    aiStatus: 'none',
    aiResult: null,
    deleted: false,
  };
}
