import type { TFunction } from 'i18next';

import type { Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';
import { kindOfReason, type Reason } from '@/core/ranking/reasons';
import type { AdviceStrength, PartCue } from '@/core/ranking/types';
import { minutesAndSeconds } from '@/lib/format';

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/**
 * One line: what is the pattern's own, what matched, and what did not. Given the pattern, a matching meter is
 * named, which is shorter.
 */
export function describeReasons(reasons: readonly Reason[], t: TFunction, pattern?: Pattern): string {
  const word = (reason: Reason) =>
    reason === 'sameMeter' && pattern && pattern.role !== 'unread' ? pattern.timeSig : t(`reasons.${reason}`);
  const [traits, matches, misses] = ['trait', 'match', 'miss'].map((kind) =>
    reasons
      .filter((reason) => kindOfReason(reason) === kind)
      .map(word)
      .join(', '),
  );
  const compared = matches && misses ? t('advice.but', { matches, misses }) : matches || misses;
  return [traits, compared].filter(Boolean).map(capitalize).join('. ');
}

export const describeSpeed = (speed: Speed, t: TFunction): string | null =>
  speed === 'same' ? null : t(`advice.speed.${speed}`);

export const describeStrength = (strength: AdviceStrength, t: TFunction) => ({
  label: t(`advice.strength.${strength}`),
  hint: t(`advice.strengthHint.${strength}`),
});

const changesOf = (cues: readonly PartCue[]) =>
  cues.filter(({ part }, index) => part !== cues[index - 1]?.part);

/** "Part 1 for the verses, part 2 from 0:48", or null when the song's sections are unknown. */
export function describeParts(cues: readonly PartCue[], t: TFunction): string | null {
  const [first, ...later] = changesOf(cues.filter(({ part }) => part !== null));
  if (!first) return null;
  if (later.length === 0) return t('advice.parts.throughout', { part: first.part });
  // What a song starts with and comes back to is taken for its verses.
  const returns = later.some(({ part }) => part === first.part);
  const entries = later.filter(
    ({ part }, index) => part !== first.part && later.findIndex((cue) => cue.part === part) === index,
  );
  return [
    t(returns ? 'advice.parts.verses' : 'advice.parts.first', { part: first.part }),
    ...entries.map(({ part, fromSec }) =>
      t('advice.parts.later', { part, time: minutesAndSeconds(fromSec) }),
    ),
  ].join(', ');
}

/** Every change in order: "0:00 no drums", "0:08 part 1", "0:48 part 2". */
export const describePartChanges = (cues: readonly PartCue[], t: TFunction): string[] =>
  changesOf(cues).map(({ part, fromSec }) =>
    t(part === null ? 'advice.parts.rest' : 'advice.parts.cue', { part, time: minutesAndSeconds(fromSec) }),
  );
