import { indexOfMax, percent } from './numbers';
import type { Style } from './pulse-model';
import { SONG_TIME_SIGS, type Rhythm } from './types';

type MeterAnswer = Pick<Rhythm, 'meter' | 'timeSig' | 'meterConfidence' | 'alternativeTimeSig'>;

export function decideMeter({ timeSigs }: Style): MeterAnswer {
  const [fourFour, threeFour, sixEight, twelveEight] = timeSigs;
  // 6/8 and 12/8 differ only in where the bar line is drawn, so they stand together against 3/4.
  const ternarySig = sixEight + twelveEight > threeFour ? SONG_TIME_SIGS[indexOfMax(timeSigs, 2)] : '3/4';
  return fourFour >= 0.5
    ? { meter: 'binary', timeSig: '4/4', meterConfidence: percent(fourFour), alternativeTimeSig: ternarySig }
    : {
        meter: 'ternary',
        timeSig: ternarySig,
        meterConfidence: percent(1 - fourFour),
        alternativeTimeSig: '4/4',
      };
}

export const isCompound = (style: Style): boolean => decideMeter(style).timeSig.endsWith('/8');
