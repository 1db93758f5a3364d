import { bundledCatalog } from '@/core/catalog/catalog';
import { i18n } from '@/lib/i18n';

import { describeReasons } from './describe-reasons';
import { patternWithId } from '../../../test/support/patterns';

const pattern = patternWithId(bundledCatalog, 'blues--blues-4-6-8');

test.each([
  ['en', ['sameMeter', 'eighthHats', 'inTempo'], '6/8, 8th hats, in tempo'],
  ['en', ['straight', 'otherMeter', 'songFaster'], 'Straight; but different meter, made for slower songs'],
  ['en', ['soundCheck'], 'A sound check, not a beat'],
  ['de', ['straight', 'busierHats'], 'Gerade; aber dichtere Hi-Hat'],
])('%s: %j', (language, reasons, line) => {
  expect(describeReasons(reasons, i18n.getFixedT(language), pattern)).toBe(line);
});
