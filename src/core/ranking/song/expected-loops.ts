import type { Drum } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { clamp, indexOfMax, sum, zeros } from '@/lib/numbers';

import { GRADING } from '../grading';
import type { SongDescription } from '../types';
import { heardLoops, seemsOffTheBeat, type HeardLoops } from './heard-loops';
import { readOneDrop } from './one-drop';
import { DRUM_GROUPS, kindOfBar, typicalBars, type TypicalBar, type TypicalBars } from './typical-bars';
import { mapDrums, turnBars, type WrittenBar, type WrittenLoop } from './written-loop';

/** A typical bar that explains under this share of a heard one is left out, for speed. */
const NEGLIGIBLE = 0.005;
const LEAST_DOUBT = 0.02;
/** The log odds, before the drums are weighed, that a bar which seems off the beat really is. */
const OFF_THE_BEAT = -1;
/** A heard chance with these odds says nothing, since most slots have no kick or snare. */
const NEUTRAL_ODDS = { kick: 0.5, snare: 0.35, hat: 1 };

type Trust = HeardLoops['trust'];

/** For each slot of the drums in turn, how much likelier what was heard is with a hit there than without. */
function hitOdds(bar: WrittenBar, drums: readonly Drum[], trust: Trust): number[] {
  const odds: number[] = [];
  for (const drum of drums) {
    for (const heard of bar[drum]) {
      const chance = clamp(heard, LEAST_DOUBT, 1 - LEAST_DOUBT);
      odds.push((chance / (1 - chance) / NEUTRAL_ODDS[drum]) ** trust[drum]);
    }
  }
  return odds;
}

/** How well each typical bar explains the heard one. */
function explanations(odds: readonly number[], mixture: readonly TypicalBar[]): number[] {
  const gains = odds.map((value) => value - 1);
  return mixture.map(({ weight, chances }) => {
    let likelihood = weight;
    for (let slot = 0, slots = gains.length; slot < slots; slot++)
      likelihood *= 1 + chances[slot] * gains[slot];
    return likelihood;
  });
}

/** Bayes' rule for each slot. */
function expectedHits(odds: readonly number[], mixture: readonly TypicalBar[]): number[] {
  const weights = explanations(odds, mixture);
  const total = sum(weights);
  const expected = zeros(odds.length);
  mixture.forEach(({ chances }, index) => {
    const weight = weights[index] / total;
    if (weight < NEGLIGIBLE) return;
    for (let slot = 0; slot < odds.length; slot++) {
      const hit = chances[slot] * odds[slot];
      expected[slot] += (weight * hit) / (hit + 1 - chances[slot]);
    }
  });
  return expected;
}

function expectedBar(bar: WrittenBar, trust: Trust, typical: TypicalBars): WrittenBar {
  const slots = bar.kick.length;
  const kickAndSnare = expectedHits(hitOdds(bar, DRUM_GROUPS.kickAndSnare, trust), typical.kickAndSnare);
  const hat = expectedHits(hitOdds(bar, DRUM_GROUPS.hats, trust), typical.hats);
  const expected = { kick: kickAndSnare, snare: kickAndSnare.slice(slots), hat };
  return mapDrums((drum) => {
    // A chance may be a hit that is played in every other bar, which Bayes' rule would round up or down.
    const kept = GRADING.keptAsHeard * trust[drum];
    return bar[drum].map((heard, slot) => kept * heard + (1 - kept) * expected[drum][slot]);
  });
}

/** Cuts each bar of 12/8 in two. */
function inTypicalBars({ share, bars }: WrittenLoop, slots: number): WrittenLoop {
  const halves = (bar: WrittenBar) =>
    [0, slots].map((from) => mapDrums((drum) => bar[drum].slice(from, from + slots)));
  return { share, bars: bars[0].kick.length > slots ? bars.flatMap(halves) : bars };
}

/** The sixteenth on which the bar most likely starts: a backbeat heard on 1 and 3 is a late bar line. */
function likeliestTurn(song: SongDescription, heard: HeardLoops, { kickAndSnare }: TypicalBars): number {
  const [mainBar] = heard.loops[0].bars;
  const barSlots = mainBar.kick.length;
  const beat = 4 * readTimeSig(song.timeSig).quartersPerBeat;
  const stride = song.timeSig === '4/4' && song.swingUnit !== 'eighth' && seemsOffTheBeat(mainBar) ? 1 : beat;
  if (barSlots % stride !== 0) return 0;
  const logChances = Array.from({ length: barSlots / stride }, (_, turn) => {
    const fits = heard.loops.map(({ share, bars }) => {
      const [bar] = turnBars(bars, turn * stride);
      return (
        share * Math.log(sum(explanations(hitOdds(bar, DRUM_GROUPS.kickAndSnare, heard.trust), kickAndSnare)))
      );
    });
    return sum(fits) + ((turn * stride) % beat === 0 ? 0 : OFF_THE_BEAT);
  });
  return indexOfMax(logChances) * stride;
}

export interface SongLoops {
  /** From the likeliest bar line. */
  readonly heard: readonly WrittenLoop[];
  /** The beats that the song most likely has, given what was heard and what drummers play. */
  readonly expected: readonly WrittenLoop[];
}

export function songLoops(song: SongDescription): SongLoops {
  const whole = heardLoops(song);
  // The drum part's networks have weighed what drummers play already.
  const isSettled = whole.trust.snare === 1;
  if (isSettled && whole.knowsDownbeat) {
    const heard = readOneDrop(song, whole.loops) ?? whole.loops;
    return { heard, expected: heard };
  }
  const typical = typicalBars(kindOfBar(song));
  const loops = whole.loops.map((loop) => inTypicalBars(loop, typical.hats[0].chances.length));
  const turn = whole.knowsDownbeat ? 0 : likeliestTurn(song, { ...whole, loops }, typical);
  const heard = loops.map(({ share, bars }) => ({ share, bars: turnBars(bars, turn) }));
  const expected = heard.map(({ share, bars }) => ({
    share,
    bars: bars.map((bar) => expectedBar(bar, whole.trust, typical)),
  }));
  return { heard, expected };
}
