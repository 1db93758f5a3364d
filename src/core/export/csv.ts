import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import { describeAddressDoubt, type SongCue } from './song-cue';

// Papa Parse's own test misses a formula that goes on over a second line.
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

const COLUMNS = [
  'number',
  'title',
  'pattern',
  'folderName',
  'folderNumber',
  'songNumber',
  'msb',
  'lsb',
  'pc',
  'pedalBpm',
  'songBpm',
  'meter',
  'choice',
  'doubt',
  'parts',
  'note',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

const cellsOf = (cue: SongCue, index: number, t: TFunction): Cells => ({
  number: index + 1,
  title: cue.title,
  pattern: cue.name,
  folderName: cue.folder,
  ...cue.address,
  pedalBpm: cue.pedalBpm,
  // A spreadsheet takes a bare "6/8" for a date, and in some countries "98.5" too.
  songBpm: Math.round(cue.bpm),
  meter: t('cue.meter', { timeSig: cue.timeSig }),
  choice: t(cue.status === 'suggested' ? 'cue.suggested' : 'cue.chosen'),
  doubt: describeAddressDoubt(cue, t),
  parts: cue.parts,
  note: cue.note,
});

/** A header, then a row a song. Lines end in CRLF, as RFC 4180 has them. */
export function csvOf(cues: readonly SongCue[], t: TFunction): string {
  const header = COLUMNS.map((column) => t(`cue.columns.${column}`));
  const rows = cues
    .map((cue, index) => cellsOf(cue, index, t))
    .map((cells) => COLUMNS.map((column) => cells[column]));
  return `${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}
