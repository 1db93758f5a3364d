import type { MidiAddress } from './types';

/** How many values a MIDI data byte holds, and so how many songs of a folder have an address. */
export const MIDI_VALUES = 128;

/** Folder and song as the pedal's screen counts them, from 1. */
export interface PedalPosition {
  readonly folderNumber: number;
  readonly songNumber: number;
}

export function midiAddress({ folderNumber, songNumber }: PedalPosition): MidiAddress {
  return {
    msb: Math.floor((folderNumber - 1) / MIDI_VALUES),
    lsb: (folderNumber - 1) % MIDI_VALUES,
    pc: songNumber - 1,
  };
}

export function pedalPosition({ msb, lsb, pc }: MidiAddress): PedalPosition {
  return { folderNumber: msb * MIDI_VALUES + lsb + 1, songNumber: pc + 1 };
}

/** Sent in this order after the Program Change, since a song brings its own default tempo. */
export function tempoControls(pedalBpm: number): { readonly cc106: number; readonly cc107: number } {
  return { cc106: Math.floor(pedalBpm / MIDI_VALUES), cc107: pedalBpm % MIDI_VALUES };
}
