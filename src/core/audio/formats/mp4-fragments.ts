import type { ByteRange, ByteSource } from '../byte-source';
import { uint64At } from './bytes';
import { findBox, requireBox, viewBody, type Box } from './mp4-boxes';
import type { PacketList } from './mp4-packets';

interface PacketDefaults {
  readonly ticks: number;
  readonly size: number;
}

/** Reads a box whose flags say which of its fields are there, field by field. */
function optionalFields(view: DataView) {
  const flags = view.getUint32(0);
  let at = 8;
  return (flag: number, bytes = 4): number | undefined => {
    if (!(flags & flag)) return undefined;
    at += bytes;
    return bytes === 8 ? uint64At(view, at - 8) : view.getInt32(at - 4) >>> 0;
  };
}

/** Finds the child that belongs to a track, which the box at `path` inside it names. */
async function findForTrack(source: ByteSource, parent: ByteRange, trackId: number, path: string[]) {
  const [type, ...inner] = path;
  let box = await findBox(source, parent, type);
  for (; box; box = await findBox(source, parent, type, box.end)) {
    const header = await viewBody(source, await requireBox(source, box, ...inner), 32);
    if (header.getUint32(4) === trackId) return { box, header };
  }
  return null;
}

async function readFragment(
  source: ByteSource,
  fragment: Box,
  trackId: number,
  defaults: PacketDefaults,
  packets: PacketList,
) {
  const track = await findForTrack(source, fragment, trackId, ['traf', 'tfhd']);
  if (!track) return;
  const trackField = optionalFields(track.header);
  const base = trackField(0x01, 8) ?? fragment.offset;
  trackField(0x02);
  const commonTicks = trackField(0x08) ?? defaults.ticks;
  const commonSize = trackField(0x10) ?? defaults.size;

  let offset = base;
  let run = await findBox(source, track.box, 'trun');
  for (; run; run = await findBox(source, track.box, 'trun', run.end)) {
    const view = await viewBody(source, run, 16 + packets.maxCount * 16);
    const field = optionalFields(view);
    const shift = field(0x01);
    if (shift !== undefined) offset = base + shift;
    field(0x04);
    for (let left = view.getUint32(4); left > 0 && !packets.isFull; left--) {
      const ticks = field(0x100) ?? commonTicks;
      const size = field(0x200) ?? commonSize;
      field(0x400);
      field(0x800);
      packets.add(offset, size, ticks);
      offset += size;
    }
  }
}

/** Downloads from streaming sites keep their packets in fragments after the movie header. */
export async function readFragments(source: ByteSource, movie: Box, trackId: number, packets: PacketList) {
  const extension = await findBox(source, movie, 'mvex');
  const track = extension && (await findForTrack(source, extension, trackId, ['trex']));
  if (!track) return false;
  const defaults = { ticks: track.header.getUint32(12), size: track.header.getUint32(16) };
  const rest = { start: movie.end, end: source.size };
  let fragment = await findBox(source, rest, 'moof');
  for (; fragment && !packets.isFull; fragment = await findBox(source, rest, 'moof', fragment.end)) {
    await readFragment(source, fragment, trackId, defaults, packets);
  }
  return true;
}
