import type { TFunction } from 'i18next';

import { describeAddressDoubt, type SongCue } from './song-cue';

export interface SheetHeading {
  readonly name: string;
  /** How many songs, and how long. */
  readonly summary: string;
  readonly language: string;
}

const STYLE = `
@page { margin: 12mm }
body { margin: 0; color: #000; background: #fff; font: 12pt/1.25 Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums }
h1 { margin: 0; font-size: 26pt }
h1, .song { overflow-wrap: anywhere }
p { margin: 0 }
table { width: 100%; margin: 4mm 0; border-collapse: collapse }
tr { break-inside: avoid; page-break-inside: avoid }
th, td { padding: 1.5mm 2mm; border-bottom: 0.5pt solid #000; text-align: right; vertical-align: baseline }
th { border-bottom-width: 2pt; font-size: 11pt; vertical-align: bottom }
.song { width: 100%; text-align: left }
.title { font-size: 22pt; font-weight: 800; line-height: 1.1 }
.note { font-weight: 700; white-space: pre-line }
.number { font-size: 16pt }
.figure { font-size: 28pt; font-weight: 800; line-height: 1; white-space: nowrap; padding: 2mm 3mm; border-left: 0.5pt solid #999; text-align: center }
`;

const NO_VALUE = '–';

const escaped = (text: string | number) =>
  String(text).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const element = (tag: string, className: string, text: string | number) =>
  `<${tag} class="${className}">${escaped(text)}</${tag}>`;

function rowOf(cue: SongCue, number: number, t: TFunction): string {
  const { address } = cue;
  const pattern = cue.status === 'suggested' ? t('setup.suggestion', { name: cue.name }) : cue.name;
  const lines: [className: string, text: string | null][] = [
    ['title', cue.title],
    ['pattern', `${pattern} · ${cue.folder} · ${cue.timeSig}`],
    address
      ? ['midi', `MSB ${address.msb} · LSB ${address.lsb} · PC ${address.pc}`]
      : ['note', describeAddressDoubt(cue, t)],
    ['parts', cue.parts],
    ['note', cue.note],
  ];
  return [
    element('td', 'number', number),
    `<td class="song">${lines.map(([className, text]) => (text ? element('p', className, text) : '')).join('')}</td>`,
    element('td', 'figure', address ? `${address.folderNumber}${address.confirmed ? '' : '?'}` : NO_VALUE),
    element('td', 'figure', address?.songNumber ?? NO_VALUE),
    element('td', 'figure', cue.pedalBpm ?? NO_VALUE),
  ].join('');
}

/** A whole page of HTML, to be read from the floor. It loads nothing and runs nothing. */
export function printSheetOf(
  { name, summary, language }: SheetHeading,
  cues: readonly SongCue[],
  t: TFunction,
): string {
  const header = [
    element('th', '', t('cue.columns.number')),
    element('th', 'song', t('cue.columns.title')),
    ...(['folderNumber', 'songNumber', 'pedalBpm'] as const).map((column) =>
      element('th', '', t(`cue.columns.${column}`)),
    ),
  ];
  const inDoubt = cues.some(({ address }) => address && !address.confirmed);
  return `<!doctype html>
<html lang="${escaped(language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escaped(name)}</title>
<style>${STYLE}</style>
</head>
<body>
<h1>${escaped(name)}</h1>
<p>${escaped(summary)}</p>
${inDoubt ? `<p>? = ${escaped(t('cue.unconfirmed'))}</p>` : ''}
<table>
<thead><tr>${header.join('')}</tr></thead>
<tbody>
${cues.map((cue, index) => `<tr>${rowOf(cue, index + 1, t)}</tr>`).join('\n')}
</tbody>
</table>
</body>
</html>`;
}
