import { barGridOf } from './bar-grid';
import { barsOf, countSteps, kindOfPlace, PLACE } from './bar-lines';
import { tableOf } from '../../../../test/support/tables';
import { upTo } from '../part/table';
import { runToEnd } from '../sliced';

const gridOf = (timeSig) => barGridOf({ timeSig, swingUnit: null, swingRatio: 0.5 });
const FOUR_FOUR = gridOf('4/4');
const bars = (count, steps = 16) => upTo(count * steps).map((step) => step % steps);
const scoresOf = (places, grid) =>
  tableOf(
    places.map((place) => Object.values(PLACE).map((kind) => (kind === kindOfPlace(place, grid) ? 3 : 0))),
  );

test.each(['4/4', '3/4', '6/8', '5/4', '7/8'])(
  'a song in %s that starts within a bar is counted from its bar lines',
  (timeSig) => {
    const grid = gridOf(timeSig);
    const places = bars(8, grid.stepsPerBar).slice(5);
    expect(runToEnd(countSteps(scoresOf(places, grid), grid, 0))).toEqual(places);
  },
);

test('two bars that sound turned around do not turn the count', () => {
  const heard = [...bars(8), ...bars(2).map((place) => (place + 8) % 16), ...bars(8)];
  expect(runToEnd(countSteps(scoresOf(heard, FOUR_FOUR), FOUR_FOUR, 0))).toEqual(bars(18));
});

test('a bar of two beats moves every bar line after it', () => {
  const places = runToEnd(
    countSteps(scoresOf([...bars(16), ...upTo(8), ...bars(16)], FOUR_FOUR), FOUR_FOUR, 0),
  );
  const found = barsOf(places, FOUR_FOUR);
  expect(found.slice(-16).map(({ firstStep }) => firstStep)).toEqual(upTo(16).map((bar) => 264 + 16 * bar));
  expect(found.filter(({ isWhole }) => !isWhole)).toHaveLength(1);
});

test.each([0, 3, 8])(
  'where beats 1 and 3 sound alike, the bar starts with the first note, on step %i',
  (opening) => {
    const twoBeats = upTo(256).map((step) => (step + 16 - opening) % 8);
    expect(runToEnd(countSteps(scoresOf(twoBeats, FOUR_FOUR), FOUR_FOUR, opening))[opening]).toBe(0);
  },
);
