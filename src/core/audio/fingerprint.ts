import { byteCount, type Clip } from './clip';

const PROBES = 8;
const PROBE_BYTES = 4096;
/** Of the 32-bit FNV-1a hash. */
const [HASH_START, HASH_PRIME] = [0x811c9dc5, 0x01000193];

/** The sound's size in bytes, and a hash of samples of it. Another name, other tags or new cover art leave it the same. */
export async function fingerprintOf({ source, ranges }: Clip): Promise<string> {
  const size = byteCount(ranges);
  const spacing = size / PROBES;
  let hash = HASH_START;
  let nextProbe = spacing / 2;
  for (const { start, end } of ranges) {
    for (; nextProbe < end - start; nextProbe += spacing) {
      const offset = start + Math.floor(nextProbe);
      const bytes = await source.read(offset, Math.min(PROBE_BYTES, end - offset));
      for (const byte of bytes) hash = Math.imul(hash ^ byte, HASH_PRIME);
    }
    nextProbe -= end - start;
  }
  return `${size.toString(16)}-${(hash >>> 0).toString(16)}`;
}
