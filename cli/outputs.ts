import { describeParts } from '@/components/pattern/describe-reasons';
import { pedalAddress } from '@/core/catalog/pedal-address';
import { csvOf } from '@/core/export/csv';
import type { SongCue } from '@/core/export/song-cue';

import type { Report } from './analyze-file';
import { t } from './english';
import { formatJson, jsonLine } from './format-json';
import { formatSummary } from './format-summary';
import { printable } from './printable';

export interface Output {
  song(file: string, report: Report, preview?: string | null): void;
  failure(file: string, error: string): void;
  end?(): void;
}

export const warn = (file: string, text: string) => console.error(printable(`${file}: ${text}`));

export const summaryOutput: Output = {
  song: (...song) => console.log(formatSummary(...song)),
  failure: warn,
};

export const jsonOutput: Output = {
  song: (...song) => console.log(formatJson(...song)),
  failure: (file, error) => console.log(jsonLine({ file, error })),
};

const cueOf = ({ title, rhythm, suggestion: { pattern, pedalBpm, partCues } }: Report): SongCue => ({
  title: printable(title),
  bpm: rhythm.bpm,
  timeSig: rhythm.timeSig,
  status: 'suggested',
  name: printable(pattern.name),
  folder: printable(pattern.folder),
  address: pedalAddress(pattern),
  pedalBpm,
  parts: describeParts(partCues, t),
  note: '',
});

/** The table that the app exports for a set. */
export function csvOutput(): Output {
  const cues: SongCue[] = [];
  return {
    song: (_file, report) => cues.push(cueOf(report)),
    failure: warn,
    end: () => process.stdout.write(csvOf(cues, t)),
  };
}
