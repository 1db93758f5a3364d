import type { Voice } from '@/core/catalog/parts/types';

import type { Hiss, Timbre } from './synthesize';

export type KitVoice = Voice | 'click' | 'accentClick';

const band = (hz: number, q: number, gain: number, decaySec: number, more?: Partial<Hiss>): Hiss => ({
  hz,
  q,
  gain,
  decaySec,
  ...more,
});

const bronze = (hz: number, q: number, gain: number, decaySec: number, attackSec?: number) =>
  band(hz, q, gain, decaySec, { metal: true, attackSec });

/** A round head's next modes lie 1.59 and 2.14 times above its first. */
// prettier-ignore
const head = (level: number, hz: number, decaySec: number, bend: number, stroke: Hiss): Timbre => ({
  level, bend, hisses: [stroke],
  modes: [[hz, 1, decaySec], [1.59 * hz, 0.4, decaySec / 2], [2.14 * hz, 0.25, decaySec / 3]],
});

const tom = (hz: number, decaySec: number) => head(0.75, hz, decaySec, 0.3, band(2200, 0.6, 0.45, 0.012));
const conga = (hz: number) => head(0.55, hz, 0.06, 0.06, band(1800, 0.9, 0.35, 0.005));

/** A phone's speaker gives little under 300 Hz, so each low drum also has a knock above that. */
// prettier-ignore
export const VOICES: Record<KitVoice, Timbre> = {
  kick: {
    level: 1, bend: 1.1, modes: [[54, 1, 0.075], [108, 0.4, 0.04], [187, 0.3, 0.02]],
    hisses: [band(480, 1.2, 0.45, 0.016), band(3000, 0.9, 0.3, 0.005)],
  },
  snare: {
    level: 0.95, bend: 0.15, modes: [[186, 1, 0.04], [297, 0.45, 0.03], [412, 0.3, 0.045]],
    hisses: [band(3800, 0.45, 0.85, 0.06), band(1100, 0.9, 0.65, 0.018)],
  },
  rim: {
    level: 0.7, modes: [[470, 0.8, 0.016], [1090, 0.7, 0.011], [1730, 1, 0.009]],
    hisses: [band(3200, 0.8, 0.9, 0.005), band(4200, 0.5, 0.12, 0.04)],
  },
  brush: {
    level: 0.55, modes: [[190, 0.35, 0.03]],
    hisses: [band(2400, 0.6, 0.8, 0.016, { attackSec: 0.001 }), band(5200, 0.5, 0.5, 0.08, { attackSec: 0.012 })],
  },
  clap: {
    level: 0.7,
    hisses: [band(1250, 1.3, 1, 0.005, { againAtSec: [0.008, 0.017] }), band(1500, 1, 0.55, 0.05, { attackSec: 0.012 })],
  },
  handBass: {
    level: 0.9, bend: 0.25, modes: [[78, 1, 0.055], [152, 0.45, 0.03], [345, 0.3, 0.018]],
    hisses: [band(700, 0.9, 0.25, 0.012)],
  },
  handSlap: {
    level: 0.75, modes: [[265, 0.6, 0.02], [590, 0.45, 0.014]],
    hisses: [band(1900, 0.8, 1, 0.01), band(4600, 0.8, 0.35, 0.035)],
  },
  closedHat: { level: 0.42, hisses: [bronze(8200, 0.8, 1, 0.026), band(3000, 0.5, 0.4, 0.008)] },
  openHat: { level: 0.42, hisses: [bronze(8000, 0.8, 1, 0.15), band(4200, 1.5, 0.6, 0.006)] },
  pedalHat: { level: 0.3, hisses: [bronze(5800, 0.9, 1, 0.014, 0.002), band(900, 2, 0.3, 0.008)] },
  ride: {
    level: 0.34, modes: [[3170, 0.07, 0.1], [3890, 0.06, 0.12], [4730, 0.08, 0.08]],
    hisses: [bronze(4300, 0.9, 0.26, 0.27), band(6400, 1, 1, 0.008)],
  },
  rideBell: {
    level: 0.42, modes: [[735, 0.2, 0.14], [2410, 0.6, 0.16], [3130, 0.55, 0.14], [3710, 0.4, 0.1], [5280, 0.45, 0.08]],
    hisses: [bronze(6400, 0.8, 0.5, 0.09)],
  },
  crash: { level: 0.55, hisses: [bronze(4800, 0.4, 1, 0.3, 0.003), band(1500, 0.7, 0.7, 0.04)] },
  shaker: { level: 0.3, hisses: [band(6800, 1.1, 1, 0.024, { attackSec: 0.008 })] },
  tambourine: {
    level: 0.4, modes: [[5350, 0.3, 0.04], [7930, 0.35, 0.05]],
    hisses: [band(8400, 2, 1, 0.04, { metal: true, againAtSec: [0.014] })],
  },
  highTom: tom(175, 0.09),
  midTom: tom(128, 0.11),
  lowTom: tom(88, 0.14),
  highHandDrum: conga(345),
  lowHandDrum: conga(215),
  cowbell: {
    level: 0.45, modes: [[562, 1, 0.06], [845, 0.9, 0.05], [1690, 0.4, 0.025], [2530, 0.3, 0.018]],
    hisses: [band(2600, 1, 0.7, 0.003)],
  },
  clave: { level: 0.45, modes: [[2450, 1, 0.016]], hisses: [band(3500, 1, 0.3, 0.002)] },
  scraper: {
    level: 0.32,
    hisses: [band(2900, 3, 1, 0.004, { againAtSec: [0.017, 0.032, 0.046, 0.059, 0.071, 0.082, 0.092] })],
  },
  click: { level: 0.8, modes: [[1050, 1, 0.014], [2780, 0.3, 0.005]] },
  accentClick: { level: 1, modes: [[1680, 1, 0.024], [4450, 0.3, 0.006]] },
};
