import { digitPositions } from './bar';

it.each([
  [null, [0, 0.25, 0.5, 0.75]],
  ['eighth', [0, 0.33, 0.67, 0.83]],
  ['sixteenth', [0, 0.33, 0.5, 0.83]],
])('places the digits of a beat under %s swing', (swingUnit, expected) => {
  const firstBeat = digitPositions('4/4', swingUnit).slice(0, 4);
  expect(firstBeat.map((position) => Math.round(position * 400) / 100)).toEqual(expected);
});
