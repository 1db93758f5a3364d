import type { Passage } from './choose-pulse';
import { placeHits } from './grid';
import { isCompound } from './meter';
import { indexOfMax, percent, roundTo, sum } from './numbers';
import type { Style } from './pulse-model';
import type { Rhythm, SwingUnit } from './types';

export const SWING_RATIO = 0.58;
const EVEN = 0.5;
const STEPS = 100;
const BLUR_STEPS = 3;
/** Where the offbeat is looked for. Near 0.75 lies the last straight sixteenth, which is no swing. */
const SEARCH = { straight: [44, 62], swing: [54, 77] };
/** An offbeat weaker than this share of the beat is noise. */
const FAINTEST_OFFBEAT = 0.03;

type FeelAnswer = Pick<Rhythm, 'feel' | 'swingRatio' | 'swingUnit' | 'feelConfidence'>;

/** How much starts at each hundredth of a pair of eighths or sixteenths. */
function onsetsAcrossPair(passages: readonly Passage[], unit: SwingUnit): number[] {
  const density: number[] = Array(STEPS).fill(0);
  const pairsPerBeat = unit === 'eighth' ? 1 : 2;
  for (const passage of passages) {
    for (const { position, frame, hat } of placeHits(passage)) {
      const strength = passage.weight * passage.envelope[Math.round(frame)] * (1 + hat);
      const at = position * pairsPerBeat * STEPS;
      for (let step = Math.ceil(at - BLUR_STEPS); step < at + BLUR_STEPS; step++) {
        density[(step + STEPS) % STEPS] += strength * (1 - ((step - at) / BLUR_STEPS) ** 2);
      }
    }
  }
  return density;
}

function measureOffbeat(
  passages: readonly Passage[],
  unit: SwingUnit,
  expected: keyof typeof SEARCH,
): number {
  const measured = onsetsAcrossPair(passages, unit);
  // Where the tracker took a swung offbeat for the beat, the pair is mirrored.
  const density =
    expected === 'swing'
      ? measured.map((value, step) => Math.max(value, measured[(STEPS - step) % STEPS]))
      : measured;
  const [from, to] = SEARCH[expected];
  const peak = indexOfMax(density, from, to + 1);
  return density[peak] > FAINTEST_OFFBEAT * density[0] ? peak / STEPS : EVEN;
}

/** The network says which notes to measure and roughly where; the measured ratio decides. */
export function decideFeel(passages: readonly Passage[], style: Style): FeelAnswer {
  const [straight, eighths, sixteenths] = style.swings;
  if (isCompound(style)) {
    return {
      feel: 'straight',
      swingRatio: EVEN,
      swingUnit: null,
      feelConfidence: percent(sum(style.timeSigs, 2)),
    };
  }
  const expected = straight >= 0.5 ? 'straight' : 'swing';
  const unit = expected === 'swing' && sixteenths > eighths ? 'sixteenth' : 'eighth';
  const swingRatio = roundTo(measureOffbeat(passages, unit, expected), 2);
  return swingRatio >= SWING_RATIO
    ? { feel: 'swing', swingRatio, swingUnit: unit, feelConfidence: percent(Math.max(0.5, 1 - straight)) }
    : { feel: 'straight', swingRatio, swingUnit: null, feelConfidence: percent(Math.max(0.5, straight)) };
}
