import type { Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';

import type { Grade } from './grade';
import { partCues } from './part-cues';
import { explain, type Reason } from './reasons';
import type { SongProfile } from './song-profile';
import type { PartCue, RankItem } from './types';

/**
 * Works out its reasons and cues when they are read, since few of a card's thousands of rows ever are. A class,
 * because Hermes is slow to give each object getters of its own, or `#` fields.
 */
export class GradedItem implements RankItem {
  readonly pattern: Pattern;
  readonly score: number;
  readonly pedalBpm: number;
  readonly speed: Speed;
  private readonly profile: SongProfile;
  private readonly grade: Grade;
  private explained?: Reason[];
  private cues?: PartCue[];

  constructor(profile: SongProfile, grade: Grade) {
    this.pattern = grade.candidate.pattern;
    this.score = grade.score;
    this.pedalBpm = grade.pairing.pedalBpm;
    this.speed = grade.pairing.speed;
    this.profile = profile;
    this.grade = grade;
  }

  get reasons(): readonly Reason[] {
    return (this.explained ??= explain(this.profile, this.grade));
  }

  get partCues(): readonly PartCue[] {
    return (this.cues ??= partCues(this.profile, this.grade));
  }
}
