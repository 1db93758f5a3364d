import { compareBars } from './like-bars';
import { STEADINESS_SIZE, writeSteadiness } from './steadiness';
import { chancesOf } from './step-inputs';
import { cellOf, upTo } from './table';
import { tableOf } from '../../../../test/support/tables';
import { runToEnd } from '../sliced';

const STEPS = 8;
const VERSE = 'x...x...';
const CHORUS = 'x.x.x.xx';

/** The kick's log odds in the bars like each bar. A question mark is a stroke that was barely missed. */
function alikeIn(bars) {
  const odds = tableOf([...bars.join('')].map((mark) => [{ x: 5, '?': -0.5, '.': -5 }[mark], -5, -5]));
  const places = upTo(odds.rows).map((step) => step % STEPS);
  const { alike } = runToEnd(compareBars(odds, runToEnd(chancesOf(odds)), places, STEPS));
  return (bar, place) => cellOf(alike, bar, 3 * place);
}

test('a stroke that one bar hides is heard in the bars like it', () => {
  expect(alikeIn([VERSE, VERSE, 'x...?...', VERSE, VERSE])(2, 4)).toBeGreaterThan(3);
});

test('a chorus lends no strokes to the verse beside it', () => {
  const alike = alikeIn([VERSE, VERSE, VERSE, CHORUS, CHORUS, CHORUS]);
  expect(alike(2, 2)).toBeLessThan(-3);
  expect(alike(3, 2)).toBeGreaterThan(3);
});

test('a drum holds its bands from bar to bar, and a moving bass does not', () => {
  const movementOf = (bandOfBar) => {
    const noise = tableOf(upTo(5).map((bar) => upTo(12).map((band) => Number(band === bandOfBar(bar)))));
    const row = new Float32Array(STEADINESS_SIZE);
    writeSteadiness(noise, 1, 2, row, 0);
    return row.at(-1);
  };
  expect(movementOf(() => 1)).toBe(0);
  expect(movementOf((bar) => bar)).toBe(8);
});
