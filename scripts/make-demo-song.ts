import { writeFileSync } from 'node:fs';

import { synthesizeSong } from '../bench/synth/song';
import { encodeWav } from '../bench/synth/wav';

const FILE = 'demo-song.wav';

const song = synthesizeSong({
  bpm: 112,
  seconds: 30,
  kick: '9000000090700000',
  lines: { arpeggio: '7050', melody: '9000007000008000' + '0000700080000000' },
  loosenessSec: 0.004,
  sampleRate: 44100,
});
writeFileSync(FILE, encodeWav(song));
console.log(`Wrote ${FILE}: 30 s of straight 4/4 rock at 112 BPM.`);
