import { z } from 'zod';

/** The version of stored records, stored settings and backup files. */
export const FORMAT = 1;

export const formatSchema = z.literal(FORMAT);

/** Always `toISOString`'s form, so that times compare as text. */
export const timeSchema = z.iso.datetime({ precision: 3 });

/** Now, or just after `previous` if the clock is behind it: an edit must win a merge with what it edited. */
export function timeAfter(previous: string | undefined): string {
  return new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
