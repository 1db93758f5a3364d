import type { Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';
import type { Rhythm } from '@/core/music/rhythm';

import type { Reason } from './reasons';

type Stated = 'bpm' | 'beatUnit' | 'timeSig' | 'groove' | 'feel' | 'swingUnit';
type Heard =
  | 'bpmConfidence'
  | 'meterConfidence'
  | 'alternativeTimeSig'
  | 'grooveConfidence'
  | 'feelConfidence'
  | 'features'
  | 'drumPart';

/** What a player can state of a song. What an analysis adds is used when it is there. */
export type SongDescription = Pick<Rhythm, Stated> & Partial<Pick<Rhythm, Heard>>;

export interface PartCue {
  readonly fromSec: number;
  readonly toSec: number;
  /** As the pedal counts, from 1. Null where the song's drums rest. */
  readonly part: number | null;
}

export interface RankItem {
  readonly pattern: Pattern;
  readonly score: number;
  /** The tempo to set on the pedal. Null for a card's song that could not be read. */
  readonly pedalBpm: number | null;
  readonly speed: Speed;
  readonly reasons: readonly Reason[];
  /** One for each section of the song. Empty when the song has none, or the pattern's parts are unknown. */
  readonly partCues: readonly PartCue[];
}

/** How near the first pattern is likely to come to the song's own drums. */
export type AdviceStrength = 'close' | 'usable' | 'nearest';
