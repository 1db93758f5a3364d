import { compareBars } from './like-bars';
import { steadinessAt } from './steadiness';
import { chancesOf, upTo } from './table';
import { runToEnd } from '../sliced';

const STEPS = 8;
const VERSE = 'x...x...';
const CHORUS = 'x.x.x.xx';

/** The kick's log odds in the bars like each bar. A question mark is a stroke that was barely missed. */
function alikeIn(bars) {
  const odds = [...bars.join('')].map((mark) => [{ x: 5, '?': -0.5, '.': -5 }[mark], -5, -5]);
  const places = odds.map((_, step) => step % STEPS);
  const contexts = runToEnd(
    compareBars(
      odds,
      odds.map((row) => chancesOf(row)),
      places,
      STEPS,
    ),
  );
  return (bar, place) => contexts[bar * STEPS].alike[3 * place];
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
  const movementOf = (bandOfBar) =>
    steadinessAt(
      upTo(5).map((bar) => upTo(12).map((band) => Number(band === bandOfBar(bar)))),
      2,
      1,
    ).at(-1);
  expect(movementOf(() => 1)).toBe(0);
  expect(movementOf((bar) => bar)).toBe(8);
});
