import { bundledCatalog } from '@/core/catalog/catalog';
import { i18n } from '@/lib/i18n';

import { describePartChanges, describeParts, describeReasons, describeSpeed } from './describe-reasons';
import { patternWithId } from '../../../test/support/patterns';

const pattern = patternWithId(bundledCatalog, 'blues--blues-4-6-8');

test.each([
  ['en', ['sameMeter', 'eighthHats', 'inTempo'], '6/8, 8th hats, in tempo'],
  ['en', ['straight', 'otherMeter', 'songFaster'], 'Straight; but different meter, made for slower songs'],
  ['en', ['kickBefore3', 'rideInPart2', 'sameMeter'], 'Extra kick before 3, ride in part 2. 6/8'],
  ['en', ['soundCheck'], 'A sound check, not a beat'],
  ['de', ['straight', 'busierHats'], 'Gerade; aber dichtere Hi-Hat'],
])('%s: %j', (language, reasons, line) => {
  expect(describeReasons(reasons, i18n.getFixedT(language), pattern)).toBe(line);
});

const t = i18n.getFixedT('en');
const cuesOf = (...parts) =>
  parts.map((part, index) => ({ part, fromSec: 24 * index, toSec: 24 * (index + 1) }));

test.each([
  [[null, 1, 2, 1, 2], 'Part 1 for the verses, part 2 from 0:48'],
  [[2, 2, null, 1], 'Part 2 first, part 1 from 1:12'],
  [[1, 2, 1, 3, 2], 'Part 1 for the verses, part 2 from 0:24, part 3 from 1:12'],
  [[null, 1, null, 1], 'Part 1 throughout'],
  [[null], null],
  [[], null],
])('says how to play the parts %j', (parts, line) => {
  expect(describeParts(cuesOf(...parts), t)).toBe(line);
});

test('lists every change of part, and the rests', () => {
  expect(describePartChanges(cuesOf(null, 1, 1, 2), t)).toEqual([
    '0:00 no drums',
    '0:24 part 1',
    '1:12 part 2',
  ]);
});

test('names a speed only when it differs from the song’s', () => {
  expect(['same', 'half', 'double'].map((speed) => describeSpeed(speed, t))).toEqual([
    null,
    'Half time',
    'Double time',
  ]);
});
