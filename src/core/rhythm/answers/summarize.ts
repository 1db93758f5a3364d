import type { Rhythm } from '@/core/music/rhythm';
import { indexOfMax, mean, percent, roundTo, weightedMean } from '@/lib/numbers';

import { decideFeel } from './feel';
import { decideGroove } from './groove';
import { decideMeter, likeliestTimeSig, meterConfidence } from './meter';
import { measureTempo, offerAlternative, showTempo } from './tempo';
import { measureInputs, type Network } from '../network';
import { choosePulse, type ExcerptAtTempo, type WeightedExcerpt } from '../pulse/choose-pulse';
import { readEstimate, type RhythmEstimate } from '../pulse/rhythm-estimate';
import { RHYTHM_INPUTS } from '../pulse/rhythm-inputs';
import type { Sliced } from '../types';

export interface PulseEstimate {
  /** Its accents are empty: they come from the drum part. */
  readonly rhythm: Rhythm;
  /** The tapped beat's own rate: the dotted quarter in 6/8 and 12/8, even where it is under 60. */
  readonly beatBpm: number;
}

function blendEstimates(excerpts: readonly ExcerptAtTempo[]): RhythmEstimate {
  const blend = (pick: (estimate: RhythmEstimate) => number) =>
    weightedMean(excerpts, ({ estimate }) => pick(estimate));
  const { timeSigs, swings } = excerpts[0].estimate;
  const drumPresence = blend((estimate) => estimate.drumPresence);
  // The hi-hat is counted where the drums play, so that an intro without them does not thin it out.
  const underDrums = (name: 'sixteenthChance' | 'hatsPerQuarter') =>
    blend((estimate) => estimate[name] * estimate.drumPresence) / drumPresence;
  return {
    timeSigs: timeSigs.map((_, i) => blend((estimate) => estimate.timeSigs[i])),
    swings: swings.map((_, i) => blend((estimate) => estimate.swings[i])),
    sixteenthChance: underDrums('sixteenthChance'),
    hatsPerQuarter: underDrums('hatsPerQuarter'),
    drumPresence,
  };
}

function onsetStrength(excerpts: readonly ExcerptAtTempo[]) {
  const envelope = excerpts[indexOfMax(excerpts.map(({ weight }) => weight))].cues.curves.all;
  return { mean: roundTo(mean(envelope), 2), peak: roundTo(envelope[indexOfMax(envelope)], 2) };
}

/** Joins what the excerpts say into one answer for the song. */
export function* summarize(
  heard: readonly WeightedExcerpt[],
  rhythmNetwork: Network,
): Sliced<PulseEstimate | null> {
  const vote = choosePulse(heard);
  if (!vote) return null;
  const { chosen, runnerUp } = vote;
  const excerpts: ExcerptAtTempo[] = [];
  for (const excerpt of chosen.excerpts) {
    yield 'groove';
    const inputs = measureInputs(RHYTHM_INPUTS, excerpt);
    yield 'groove';
    excerpts.push({ ...excerpt, estimate: readEstimate(rhythmNetwork(inputs)) });
  }
  yield 'groove';
  const estimate = blendEstimates(excerpts);
  const meter = decideMeter(estimate);
  const tempo = measureTempo(excerpts);
  const alternative = runnerUp
    ? offerAlternative(
        (tempo.beatBpm * runnerUp.bpm) / chosen.bpm,
        likeliestTimeSig(blendEstimates(runnerUp.excerpts)),
      )
    : null;
  const { hatsPerQuarter, ...groove } = decideGroove(estimate);
  const rhythm: Rhythm = {
    ...showTempo(tempo, meter.timeSig),
    bpmConfidence: percent(chosen.chance),
    alternativeBpm: alternative?.bpm ?? null,
    alternative,
    ...meter,
    meterConfidence: meterConfidence(meter.timeSig, heard, excerpts),
    ...decideFeel(excerpts, estimate),
    ...groove,
    features: {
      onsetStrength: onsetStrength(excerpts),
      hatsPerQuarter,
      drumPresence: roundTo(estimate.drumPresence, 2),
      kickAccents: '',
      snareAccents: '',
    },
  };
  return { rhythm, beatBpm: tempo.beatBpm };
}
