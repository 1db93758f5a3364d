import * as fc from 'fast-check';

/** One of `GOOD_FILES` for each path through the parsers. */
export const KINDS = [
  ...['WAV 16-bit', 'WAV MS ADPCM', 'AIFF float', 'FLAC', 'MP3 VBR 48 kHz', 'AAC, raw'],
  ...['M4A', 'M4A in fragments', 'M4A that is a QuickTime video', 'ALAC', 'AAC in a transport stream'],
];

/** FUZZ_FACTOR=100 makes a long run of it. */
export const fuzzRuns = (count: number) => ({
  seed: 20,
  numRuns: count * Number(process.env.FUZZ_FACTOR ?? 1),
});

/** The file with a few words overwritten, mostly in its headers and tables. */
export function damagedCopy(file: Buffer) {
  const tables = Math.max(0, file.lastIndexOf('moov') - 4);
  const place = fc.oneof(
    fc.nat(100),
    fc.nat(1500).map((offset) => tables + offset),
    fc.nat(4000).map((offset) => file.length - 4 - offset),
    fc.nat(file.length),
  );
  const word = fc.oneof(fc.constantFrom(0, 1, 8, 0x7fffffff, 0xffffffff), fc.nat(0xffffffff));
  return fc.array(fc.tuple(place, word), { minLength: 1, maxLength: 4 }).map((edits) => {
    const damaged = Buffer.from(file);
    for (const [offset, value] of edits) damaged.writeUInt32BE(value, Math.min(offset, file.length - 4));
    return Object.assign(damaged, { [fc.toStringMethod]: () => JSON.stringify(edits) });
  });
}
