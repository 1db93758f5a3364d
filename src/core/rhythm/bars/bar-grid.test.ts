import { barGridOf, onWrittenGrid } from './bar-grid';

test.each([
  ['4/4', null, 16, 4, 16],
  ['4/4', 'eighth', 12, 3, 12],
  ['4/4', 'sixteenth', 16, 6, 24],
  ['3/4', 'eighth', 9, 3, 9],
  ['6/8', null, 12, 4, 12],
  ['12/8', null, 24, 4, 24],
  ['5/4', 'eighth', 15, 3, 15],
  ['7/8', 'eighth', 14, 4, 14],
  ['7/8', 'sixteenth', 14, 6, 21],
])(
  '%s with swing in %s has %i steps, written %i to the quarter as %i digits',
  (timeSig, swingUnit, steps, stepsPerQuarter, digits) => {
    const grid = barGridOf({ timeSig, swingUnit, swingRatio: 0.62 });
    expect(grid).toMatchObject({ stepsPerBar: steps, written: { stepsPerQuarter } });
    expect(onWrittenGrid(Array(2 * steps).fill(1), grid)).toHaveLength(2 * digits);
  },
);

test('swung sixteenths are heard where they are played, and written on triplets', () => {
  const grid = barGridOf({ timeSig: '4/4', swingUnit: 'sixteenth', swingRatio: 0.6 });
  expect(grid.places).toEqual([0, 0.3, 0.5, 0.8]);
  expect(onWrittenGrid([1, 2, 3, 4], grid)).toEqual([1, 0, 2, 3, 0, 4]);
});
