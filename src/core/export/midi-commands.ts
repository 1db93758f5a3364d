import type { TFunction } from 'i18next';

import { tempoControls } from '@/core/catalog/midi';
import type { MidiAddress } from '@/core/catalog/types';

import { describeAddressDoubt, type SongCue } from './song-cue';

export const SONGBOOKS = ['onSong', 'openSong'] as const;

export type Songbook = (typeof SONGBOOKS)[number];

type Control = readonly [controller: number, value: number];
/** `channel` counts from 0 in both apps' texts. */
type Syntax = (address: MidiAddress, tempo: readonly Control[], channel: number) => string;

const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const BANK_MSB = 0;
const BANK_LSB = 32;

const hex = (byte: number) => `0x${byte.toString(16).toUpperCase().padStart(2, '0')}`;

const SYNTAXES: Record<Songbook, Syntax> = {
  onSong: ({ msb, lsb, pc }, tempo, channel) => {
    const commands = [
      `PC${msb}.${lsb}:${pc}`,
      ...tempo.map(([controller, value]) => `CC${controller}:${value}`),
    ];
    return `MIDI: ${commands.map((command) => `${command}@${channel}`).join(', ')}`;
  },
  openSong: ({ msb, lsb, pc }, tempo, channel) =>
    [
      [CONTROL_CHANGE + channel, BANK_MSB, msb],
      [CONTROL_CHANGE + channel, BANK_LSB, lsb],
      [PROGRAM_CHANGE + channel, pc],
      ...tempo.map((control) => [CONTROL_CHANGE + channel, ...control]),
    ]
      .map((message) => message.map(hex).join(' '))
      .join('\n'),
};

function tempoMessages(pedalBpm: number | null): Control[] {
  if (pedalBpm === null) return [];
  const { cc106, cc107 } = tempoControls(pedalBpm);
  return [
    [106, cc106],
    [107, cc107],
  ];
}

/** Selects the pattern, then sets the tempo, on a channel from 1 to 16. Null for a song with no address. */
export function midiCommands(cue: SongCue, songbook: Songbook, channel: number): string | null {
  return cue.address && SYNTAXES[songbook](cue.address, tempoMessages(cue.pedalBpm), channel - 1);
}

/** Each song's number and title over its commands. */
export function midiCommandList(
  cues: readonly SongCue[],
  songbook: Songbook,
  channel: number,
  t: TFunction,
): string {
  const blocks = cues.map((cue, index) => {
    const doubt = describeAddressDoubt(cue, t);
    const heading = `${index + 1}. ${cue.title}${doubt ? ` (${doubt})` : ''}`;
    return [heading, midiCommands(cue, songbook, channel) ?? []].flat().join('\n');
  });
  return `${blocks.join('\n\n')}\n`;
}
