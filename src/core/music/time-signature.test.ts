import { meterOf, readTimeSig } from './time-signature';

test.each([
  ['4/4', 'duple', 'binary', 4, 4],
  ['2/4', 'duple', 'binary', 2, 2],
  ['3/4', 'triple', 'ternary', 3, 3],
  ['6/8', 'compound', 'ternary', 2, 3],
  ['12/8', 'compound', 'ternary', 4, 6],
  ['5/4', 'odd', 'binary', 5, 5],
  ['7/8', 'odd', 'binary', 3.5, 3.5],
])('%s is %s and %s, with %d beats and %d quarters', (timeSig, family, meter, beats, quarters) => {
  expect(readTimeSig(timeSig)).toMatchObject({ family, beats, quarters, sixteenths: 4 * quarters });
  expect(meterOf(timeSig)).toBe(meter);
});
