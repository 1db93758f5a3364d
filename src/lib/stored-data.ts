import { z } from 'zod';

/** Read with any offset and precision, and given in `toISOString`'s form, so that times compare as text. */
export const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => (time.length === 24 && time.endsWith('Z') ? time : new Date(time).toISOString()));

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

export const sameJson = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

type Created = { readonly createdAt: string; readonly id: string };

/** The id settles a tie, so that every device shows the same order. */
export const byNewest = (a: Created, b: Created) =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? 1 : -1;
