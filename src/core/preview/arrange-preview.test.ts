import * as fc from 'fast-check';

import { bundledCatalog } from '@/core/catalog/catalog';
import { patternParts } from '@/core/catalog/parts/pattern-parts';
import { applyCorrection } from '@/core/music/apply-correction';
import { beatBpm, pedalBpm } from '@/core/music/pedal-tempo';
import { SONG_TIME_SIGS } from '@/core/music/rhythm';
import { readTimeSig } from '@/core/music/time-signature';

import { arrangePreview } from './arrange-preview';
import { beatsFromDownbeat, loopSeconds } from './beat-grid';
import { anyRhythm, aRhythm, aSixEight, aWaltz } from '../../../test/support/rhythms';

const named = (name) => bundledCatalog.patterns.find((pattern) => pattern.name === name);
const playing = (song, pattern, speed = 'same', part = 1) => ({
  pattern,
  part,
  speed,
  pedalBpm: pedalBpm(song, pattern.timeSig, speed),
});

/** Eight bars, whose beats come `rush` sooner each time. */
function barsOf(song, { rush = 0, firstBeat = 0 } = {}) {
  const perBeat = song.timeSig === '7/8' ? 2 : 1;
  const beats = [0];
  for (let beat = 0; beat < 8 * readTimeSig(song.timeSig).beats * perBeat; beat++) {
    beats.push(beats[beat] + (60 / beatBpm(song) / perBeat) * (1 - rush) ** beat);
  }
  return { section: 0, bars: 8, firstBeat, beats };
}

const countingOf = (detected, correction = null) => ({
  detected,
  corrected: applyCorrection(detected, correction),
  downbeatShift: correction?.downbeatShift,
});

const rounded = (times) => times.map((time) => Number(time.toFixed(4)));
const timesOf = ({ hits }, voice, leastVelocity = 45) =>
  rounded(
    hits.filter((hit) => hit.voice === voice && hit.velocity >= leastVelocity).map(({ atSec }) => atSec),
  );
const every = (bars, step, from = 0) =>
  rounded(bars.beats.slice(0, -1).filter((_, beat) => beat >= from && (beat - from) % step === 0));

const rock = aRhythm();
const backbeat = named('Rock 1');

describe('a pattern', () => {
  test('puts its backbeat on the tracked beats of a take that rushes', () => {
    const bars = barsOf(rock, { rush: 0.004 });
    const arrangement = arrangePreview(playing(rock, backbeat), countingOf(rock), bars);
    expect(timesOf(arrangement, 'snare')).toEqual(every(bars, 2, 1));
    expect(loopSeconds(arrangement.grid)).toBeCloseTo(bars.beats[32], 9);
  });

  test('has its backbeat on three at half time, and between the beats at double time', () => {
    const bars = barsOf(rock);
    const snareAt = (speed) =>
      timesOf(arrangePreview(playing(rock, backbeat, speed), countingOf(rock), bars), 'snare');
    expect(snareAt('half')).toEqual(every(bars, 4, 2));
    expect(snareAt('double')).toEqual(every(bars, 1).map((time) => time + 0.25));
  });

  test('keeps its swing', () => {
    const { hits } = arrangePreview(
      playing(rock, named('Jazz 1- med swing'), 'same', 2),
      countingOf(rock),
      barsOf(rock),
    );
    const thirds = hits.filter(({ voice }) => voice === 'ride').map(({ atSec }) => ((atSec / 0.5) * 3) % 3);
    expect(new Set(rounded(thirds).map((third) => third % 3))).toEqual(new Set([0, 2]));
  });

  test.each([
    ['a 6/8 song', aSixEight(62), 2],
    ['one that is counted in quarters', aSixEight(75, 'quarter'), 2],
    ['two bars of a waltz', aWaltz(150), 6],
  ])('in 6/8 begins each bar with %s', (_, song, beatsPerBar) => {
    const sixEight = bundledCatalog.patterns.find(
      ({ timeSig, snareAccents }) => timeSig === '6/8' && /^0{6}9/.test(snareAccents),
    );
    const bars = barsOf(song);
    const arrangement = arrangePreview(playing(song, sixEight), countingOf(song), bars);
    expect(timesOf(arrangement, 'kick')).toEqual(expect.arrayContaining(every(bars, beatsPerBar)));
    expect([...timesOf(arrangement, 'snare'), ...timesOf(arrangement, 'rim')]).toEqual(
      expect.arrayContaining(every(bars, beatsPerBar, beatsPerBar / 2)),
    );
  });

  test.each([
    ['5/4', 5],
    ['7/8', 7],
  ])('in %s begins each bar of such a song', (timeSig, trackedPerBar) => {
    const song = aRhythm({ timeSig });
    const bars = barsOf(song, { rush: 0.002 });
    const pattern = bundledCatalog.patterns.find((candidate) => candidate.timeSig === timeSig);
    const kicks = timesOf(arrangePreview(playing(song, pattern), countingOf(song), bars), 'kick');
    expect(kicks).toEqual(expect.arrayContaining(every(bars, trackedPerBar)));
  });

  test('plays the part that is asked for', () => {
    const voicesOf = (hits) => new Set(hits.map(({ voice }) => voice));
    const { hits } = arrangePreview(playing(rock, backbeat, 'same', 2), countingOf(rock), barsOf(rock));
    expect(voicesOf(hits)).toEqual(voicesOf(patternParts(backbeat)[1].hits));
    expect(voicesOf(hits)).not.toEqual(voicesOf(patternParts(backbeat)[0].hits));
  });

  test('plays at its pedal tempo when there is no excerpt', () => {
    const arrangement = arrangePreview({ ...playing(rock, backbeat), pedalBpm: 100 }, countingOf(rock), null);
    expect(timesOf(arrangement, 'snare').slice(0, 4)).toEqual([0.6, 1.8, 3, 4.2]);
    expect(loopSeconds(arrangement.grid) % 2.4).toBeCloseTo(0, 9);
  });
});

describe('the click', () => {
  const bars = barsOf(rock, { rush: 0.003 });
  const click = (correction, song = rock, over = bars) =>
    arrangePreview('click', countingOf(song, correction), over);

  test('accents each bar line', () => {
    expect(timesOf(click(null), 'accentClick')).toEqual(every(bars, 4));
    expect(timesOf(click(null), 'click')).toHaveLength(24);
  });

  test('stays on the tracked beats at half a tempo, also one that was tapped roughly', () => {
    for (const beatBpm of [60, 61.5]) {
      expect(timesOf(click({ beatBpm }), 'accentClick')).toEqual(every(bars, 8));
      expect(timesOf(click({ beatBpm }), 'click')).toHaveLength(12);
    }
  });

  test('is steady at a tempo that has nothing to do with the tracked one', () => {
    expect(timesOf(click({ beatBpm: 100 }), 'accentClick')).toEqual([0, 2.4, 4.8, 7.2, 9.6, 12]);
  });

  test('moves its accent with the downbeat, over the same stretch of song', () => {
    const moved = click({ downbeatShift: 3 });
    expect(timesOf(moved, 'accentClick')).toEqual(every(bars, 4, 3));
    expect(moved.hits).toHaveLength(32);
    expect(loopSeconds(moved.grid)).toBe(loopSeconds(click(null).grid));
    expect(beatsFromDownbeat(moved.grid, bars.beats[4])).toBeCloseTo(1, 9);
    expect(beatsFromDownbeat(moved.grid, bars.beats[2])).toBeCloseTo(31, 9);
  });

  test('counts a corrected meter from the song’s start, and loops whole bars of it', () => {
    const later = barsOf(rock, { firstBeat: 16 });
    const waltz = click({ timeSig: '3/4' }, rock, later);
    expect(timesOf(waltz, 'accentClick')).toEqual(every(later, 3, 2));
    expect(loopSeconds(waltz.grid)).toBe(later.beats[30]);
  });

  test('ticks the eighths of 12/8 softly', () => {
    const { hits } = click({ timeSig: '12/8' });
    expect(hits.slice(0, 4).map(({ velocity }) => velocity < 45)).toEqual([false, true, true, false]);
  });
});

test('every hit lies within the loop, and the loop within the excerpt, whatever is corrected', () => {
  const anyCorrection = fc.record(
    {
      beatBpm: fc.integer({ min: 40, max: 300 }),
      timeSig: fc.constantFrom(...SONG_TIME_SIGS),
      downbeatShift: fc.constantFrom(0.25, 0.5, 1, 3, 9),
    },
    { requiredKeys: [] },
  );
  const anyPlay = fc.tuple(
    fc.constantFrom(...bundledCatalog.patterns),
    fc.constantFrom('same', 'half', 'double'),
  );
  fc.assert(
    fc.property(anyRhythm, anyCorrection, anyPlay, (song, correction, [pattern, speed]) => {
      const counting = countingOf(song, correction);
      const bars = barsOf(song, { rush: 0.002, firstBeat: 28 });
      const { grid, hits } = arrangePreview(playing(counting.corrected, pattern, speed), counting, bars);
      expect(loopSeconds(grid)).toBeLessThanOrEqual(bars.beats.at(-1) + 1e-6);
      expect(hits.length).toBeGreaterThan(0);
      expect(hits.filter(({ atSec }) => !(atSec >= 0 && atSec <= loopSeconds(grid)))).toEqual([]);
    }),
    { seed: 14, numRuns: 400 },
  );
});
