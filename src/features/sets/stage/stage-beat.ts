import { beatBpm, patternQuartersPerBeat } from '@/core/music/pedal-tempo';
import { readTimeSig } from '@/core/music/time-signature';
import type { SongDescription } from '@/core/ranking/types';
import type { SongSetup } from '@/data/songs/song-setup';

export interface StageBeat {
  readonly perMinute: number;
  readonly perBar: number;
}

/** The beat that the band counts, at the speed at which the pedal will play it. */
export function stageBeat(rhythm: SongDescription, { match, pedalBpm }: SongSetup): StageBeat {
  const perBar = readTimeSig(rhythm.timeSig).beats;
  if (!match || match.pattern.role === 'unread' || pedalBpm === null)
    return { perMinute: beatBpm(rhythm), perBar };
  return { perMinute: pedalBpm / patternQuartersPerBeat(rhythm, match.pattern.timeSig, match.speed), perBar };
}
