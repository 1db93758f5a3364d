import { accentsOf } from './accents';
import { aLoop } from '../../../../test/support/rhythms';

test.each([
  [4, '9000000090500000'.repeat(2), '9000000090500000'],
  [3, '900005900007', '9000005090000070'],
  [6, '900005000000900000007000', '9005000090000700'],
])('a loop of %i steps a quarter is written four digits to the quarter', (stepsPerQuarter, kick, accents) => {
  expect(accentsOf(aLoop({ stepsPerQuarter, kick, snare: kick }), '4/4')).toEqual({
    kickAccents: accents,
    snareAccents: accents,
  });
});

test('no loop is a silent bar', () => {
  expect(accentsOf(undefined, '7/8').kickAccents).toBe('0'.repeat(14));
});
