import { preferModerateOctave } from './choose-pulse';

test.each([
  ['a slow octave that leads by less than 10 gives way', [70, 0.5], [140, 0.41], 140],
  ['a fast octave that leads by less than 10 gives way', [180, 0.45], [90, 0.4], 90],
  ['a lead of more than 10 stands', [70, 0.55], [140, 0.44], 70],
  ['a leader from 80 to 160 stands', [80, 0.5], [160, 0.49], 80],
  ['a rival that is no octave does not count', [70, 0.5], [105, 0.49], 70],
])('%s', (_, leader, rival, expected) => {
  const options = [leader, rival].map(([bpm, chance]) => ({ bpm, chance }));
  expect(preferModerateOctave(options[0], options).bpm).toBe(expected);
});
