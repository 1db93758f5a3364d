import { barGridOf } from './bar-grid';
import { trackSteps } from './track-steps';
import { renderNotes } from '../../../../bench/synth/song';
import { measureRecording } from '../signal/recording';
import { runToEnd } from '../sliced';

const STRAIGHT = barGridOf({ timeSig: '4/4', swingUnit: null, swingRatio: 0.5 });

function beatsFrom(bpm, endBpm, seconds) {
  const beats = [];
  for (let sec = 0.3; sec < seconds - 1; sec += 60 / (bpm + ((endBpm - bpm) * sec) / seconds))
    beats.push(sec);
  return beats;
}

function worstMiss(played, wanted, bpm, sampleRate = 22050) {
  const notes = played.map((atSec, beat) => ({
    part: beat % 2 ? 'snare' : 'kick',
    atSec,
    lengthSec: 0.2,
    pitch: 0,
    velocity: 1,
  }));
  const recording = runToEnd(measureRecording(renderNotes(notes, 60, sampleRate, 1)));
  const { due } = runToEnd(trackSteps(recording, bpm, STRAIGHT));
  return Math.max(...wanted.map((beat) => Math.min(...due.map((sec) => Math.abs(sec - beat)))));
}

test.each([22050, 24000, 44100])('steps lie within 10 ms of a steady beat at %i Hz', (sampleRate) => {
  const beats = beatsFrom(97, 97, 60);
  expect(worstMiss(beats, beats, 97, sampleRate)).toBeLessThan(0.01);
});

test('they follow a take that speeds up by a tenth', () => {
  const beats = beatsFrom(114, 126, 60);
  expect(worstMiss(beats, beats, 120)).toBeLessThan(0.012);
});

test('they keep time through a bar of silence', () => {
  const beats = beatsFrom(120, 120, 60);
  expect(
    worstMiss(
      beats.filter((_, beat) => beat % 32 < 12 || beat % 32 >= 16),
      beats,
      120,
    ),
  ).toBeLessThan(0.02);
});
