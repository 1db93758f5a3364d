import about from './about.json';
import ai from './ai.json';
import analyze from './analyze.json';
import backup from './backup.json';
import common from './common.json';
import listen from './listen.json';
import pedal from './pedal.json';
import reasons from './reasons.json';
import result from './result.json';
import rhythm from './rhythm.json';
import sets from './sets.json';
import settings from './settings.json';
import songs from './songs.json';

export const fr = {
  ...about,
  ...ai,
  ...analyze,
  ...backup,
  ...common,
  ...listen,
  ...pedal,
  ...reasons,
  ...result,
  ...rhythm,
  ...sets,
  ...settings,
  ...songs,
};
