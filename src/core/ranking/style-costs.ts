import { GRADING } from './grading';
import type { Character } from './song/character';
import type { NamedBeat } from './song/named-beats';
import type { PatternStyle } from './style';

// In likeness. One kick of three in the wrong place is about 0.1.
const FOREIGN = 0.2;
/** A loud band drowns brushes, however well their strokes fit. */
const DROWNED = 0.6;
const UNUSUAL = 0.08;
const ELECTRONIC = 0.06;
const OTHER_SOUND = 0.03;
const NEARLY_GENERAL = 0.015;
export const AT_HOME = -0.1;
/** For styles whose kick and snare follow no fixed figure, so that likeness says little. */
const AT_HOME_BY_NAME = -0.3;
const GENTLE = -0.15;

export const HOME_STYLES: Record<NamedBeat | 'gentle', readonly PatternStyle[]> = {
  oneDrop: ['reggae'],
  fourOnTheFloor: ['dance'],
  twoStep: ['drumAndBass'],
  twoBeat: ['country', 'train'],
  jazzTime: ['jazz'],
  gentle: ['brushes', 'hands', 'ballad'],
};

/** From the cost elsewhere to the cost at home, by how surely the song is the style's own music. */
const by = (degree: number, elsewhere: number, atHome: number) => elsewhere + degree * (atHome - elsewhere);

/** The likeness by which a pattern of each style must beat a general one to lead. Below 0 where it is at home. */
export function styleCosts(song: Character): Record<PatternStyle, number> {
  return {
    exercise: FOREIGN,
    marching: FOREIGN,
    polka: FOREIGN,
    latin: FOREIGN,
    beatbox: FOREIGN,
    train: by(song.twoBeat, FOREIGN, AT_HOME),
    jazz: by(song.jazzTime, UNUSUAL, AT_HOME_BY_NAME),
    brushes: by(song.soft, DROWNED, 0) + GENTLE * Math.max(song.gentle, song.soft * song.brushed),
    hands: by(song.gentle, FOREIGN, AT_HOME),
    drumAndBass: by(song.twoStep, FOREIGN, AT_HOME_BY_NAME),
    dance: by(song.fourOnTheFloor, FOREIGN, by(song.clubBeat, GRADING.danceCost, 0)),
    reggae: by(song.oneDrop, UNUSUAL, AT_HOME),
    toms: UNUSUAL,
    ska: OTHER_SOUND,
    metal: OTHER_SOUND,
    hipHop: ELECTRONIC,
    country: by(song.twoBeat, NEARLY_GENERAL, AT_HOME),
    ballad: by(song.gentle, -OTHER_SOUND * song.slow, GENTLE),
    kit: 0,
  };
}
