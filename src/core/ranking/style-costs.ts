import { GRADING } from './grading';
import type { Character, NamedBeat } from './song/character';
import type { Style } from './style';

const FOREIGN = 0.2;
const UNUSUAL = 0.08;
const OTHER_SOUND = 0.03;
const AT_HOME = 0.1;

export const HOME_STYLES: Record<NamedBeat | 'gentle', readonly Style[]> = {
  oneDrop: ['reggae'],
  fourOnTheFloor: ['dance'],
  twoStep: ['drumAndBass'],
  twoBeat: ['country', 'train'],
  jazzTime: ['jazz'],
  gentle: ['brushes', 'hands', 'ballad'],
};

/** The likeness by which a pattern of each style must beat a general one to lead. Below 0 where it is at home. */
export function styleCosts(song: Character): Record<Style, number> {
  const unless = (degree: number, cost: number, atHome = AT_HOME) => (1 - degree) * cost - degree * atHome;
  return {
    exercise: FOREIGN,
    marching: FOREIGN,
    polka: FOREIGN,
    latin: FOREIGN,
    beatbox: FOREIGN,
    train: unless(song.twoBeat, UNUSUAL),
    jazz: unless(song.jazzTime, UNUSUAL, 3 * AT_HOME),
    brushes: unless(song.soft, FOREIGN, 1.5 * AT_HOME * Math.max(song.gentle, song.brushed)),
    hands: unless(song.gentle, FOREIGN),
    drumAndBass: unless(song.twoStep, FOREIGN, 3 * AT_HOME),
    dance: unless(song.fourOnTheFloor, FOREIGN, -GRADING.danceHome),
    reggae: unless(song.oneDrop, UNUSUAL),
    ska: OTHER_SOUND,
    metal: OTHER_SOUND,
    hipHop: OTHER_SOUND,
    country: unless(song.twoBeat, 0),
    ballad: unless(song.gentle, 0, 1.5 * AT_HOME),
    kit: 0,
  };
}
