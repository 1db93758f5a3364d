import type { Grade } from './grade';
import { partCues } from './part-cues';
import { explain } from './reasons';
import type { SongProfile } from './song-profile';
import type { RankItem } from './types';

type Explanations = Pick<RankItem, 'reasons' | 'partCues'>;

interface Source {
  readonly profile: SongProfile;
  readonly grade: Grade;
  explained?: Explanations['reasons'];
  cues?: Explanations['partCues'];
}

/** Worked out when they are read, since few of a card's thousands of rows ever are. */
const EXPLANATIONS: Explanations & ThisType<{ source: Source }> = {
  get reasons() {
    return (this.source.explained ??= explain(this.source.profile, this.source.grade));
  },
  get partCues() {
    return (this.source.cues ??= partCues(this.source.profile, this.source.grade));
  },
};

/** From a prototype, because Hermes is slow to give each object getters of its own, or a class's fields. */
export function gradedItem(profile: SongProfile, grade: Grade): RankItem {
  const item: { -readonly [Key in keyof RankItem]: RankItem[Key] } & { source: Source } =
    Object.create(EXPLANATIONS);
  item.pattern = grade.candidate.pattern;
  item.score = grade.score;
  item.pedalBpm = grade.pairing.pedalBpm;
  item.speed = grade.pairing.speed;
  item.source = { profile, grade };
  return item;
}
