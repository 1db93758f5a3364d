import { barPicture, songBar, type BarHit, type BarPicture, Bar } from '@/core/music/bar';
import { beatsPerBeat } from '@/core/music/pedal-tempo';
import type { Rhythm } from '@/core/music/rhythm';

import { accentFit } from './accent-fit';
import { toFigure } from './figure';

/** Repeats a bar that takes `share` of the picture's width, starting `lead` of a bar early. */
function spread(picture: BarPicture, share: number, lead: number): BarPicture {
  const starts = Array.from({ length: Math.ceil(1 / share) + 1 }, (_, bar) => bar - lead);
  const places = (position: number) =>
    starts.map((start) => Number(((start + position) * share).toFixed(6))).filter((at) => at >= 0 && at < 1);
  const spreadHits = (hits: readonly BarHit[]) =>
    hits
      .flatMap(({ position, strength }) => places(position).map((at) => ({ position: at, strength })))
      .sort((a, b) => a.position - b.position);
  return {
    beats: picture.beats.flatMap(places).sort((a, b) => a - b),
    kick: spreadHits(picture.kick),
    snare: spreadHits(picture.snare),
  };
}

/** Song and pattern as they would sound together, over the longer of their bars, from the pattern's downbeat. */
export function overlayBars(rhythm: Rhythm, pattern: Bar): { song: BarPicture; pattern: BarPicture } {
  const heard = toFigure(songBar(rhythm));
  const figure = toFigure(pattern);
  const songBeats = heard.signature.beats * beatsPerBeat(heard.signature.family, figure.signature.family);
  const width = Math.max(songBeats, figure.signature.beats);
  const { turn } = accentFit(heard, figure);
  return {
    song: spread(barPicture(songBar(rhythm)), songBeats / width, turn / heard.signature.beats),
    pattern: spread(barPicture(pattern), figure.signature.beats / width, 0),
  };
}
