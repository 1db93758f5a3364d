import { z } from 'zod';

import type { Rhythm } from '@/core/music/rhythm';
import { excerptLength, type Excerpt } from '@/core/preview/excerpt';
import { sum } from '@/lib/numbers';
import { parseJson } from '@/lib/stored-data';

// A song's excerpts as one file: a checksum, the header's length, the header as JSON, then each excerpt's samples.

const HEADER_AT = 8;
const SAMPLE_BYTES = Int16Array.BYTES_PER_ELEMENT;
/** Storage fails in whole blocks, so checking some of the samples finds the damage. */
const CHECKED_EVERY = 127;

const headerSchema = z.object({
  analysis: z.string(),
  excerpts: z.array(
    z.object({
      section: z.int(),
      bars: z.int(),
      firstBeat: z.int(),
      beats: z.array(z.number()).min(2),
      rms: z.number(),
    }),
  ),
});

/** Tells an analysis from another of the same song, such as one that a restore brought. */
const analysisKey = ({ bpm, timeSig, drumPart }: Rhythm) =>
  [bpm, timeSig, ...(drumPart?.sections.map(({ toSec }) => toSec) ?? [])].join(' ');

function checksum(file: Uint8Array, samplesAt: number): number {
  let total = file.length;
  for (let at = HEADER_AT; at < file.length; at += at < samplesAt ? 1 : CHECKED_EVERY) {
    total = (Math.imul(total, 31) + file[at]) | 0;
  }
  return total;
}

export function packExcerpts(excerpts: readonly Excerpt[], rhythm: Rhythm): Uint8Array {
  const described = excerpts.map(({ pcm, ...facts }) => facts);
  const text = JSON.stringify({ analysis: analysisKey(rhythm), excerpts: described });
  // Samples must begin on an even byte.
  const header = new TextEncoder().encode(text.length % SAMPLE_BYTES === 0 ? text : `${text} `);
  const samplesAt = HEADER_AT + header.length;
  const file = new Uint8Array(samplesAt + sum(excerpts.map(({ pcm }) => pcm.byteLength)));
  file.set(header, HEADER_AT);
  let at = samplesAt;
  for (const { pcm } of excerpts) {
    new Int16Array(file.buffer, at, pcm.length).set(pcm);
    at += pcm.byteLength;
  }
  new Int32Array(file.buffer, 0, 2).set([checksum(file, samplesAt), header.length]);
  return file;
}

/** Null when the file is damaged, or was cut from another analysis. */
export function unpackExcerpts(file: Uint8Array, rhythm: Rhythm): Excerpt[] | null {
  if (file.length < HEADER_AT) return null;
  const [stated, headerLength] = new Int32Array(file.buffer, file.byteOffset, 2);
  const samplesAt = HEADER_AT + headerLength;
  if (stated !== checksum(file, samplesAt)) return null;
  const header = headerSchema.safeParse(
    parseJson(new TextDecoder().decode(file.subarray(HEADER_AT, samplesAt))),
  );
  if (header.data?.analysis !== analysisKey(rhythm)) return null;

  let at = file.byteOffset + samplesAt;
  return header.data.excerpts.map((facts) => {
    const pcm = new Int16Array(file.buffer, at, excerptLength(facts));
    at += pcm.byteLength;
    return { ...facts, pcm };
  });
}
