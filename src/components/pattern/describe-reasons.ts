import type { TFunction } from 'i18next';

import type { Pattern } from '@/core/catalog/types';
import { isMiss, type Reason } from '@/core/ranking/reasons';

/** One line: what matched, then what did not. Given the pattern, a matching meter is named, which is shorter. */
export function describeReasons(reasons: readonly Reason[], t: TFunction, pattern?: Pattern): string {
  const word = (reason: Reason) =>
    reason === 'sameMeter' && pattern && pattern.role !== 'unread' ? pattern.timeSig : t(`reasons.${reason}`);
  const phrase = (chosen: readonly Reason[]) => chosen.map(word).join(', ');
  const matches = phrase(reasons.filter((reason) => !isMiss(reason)));
  const misses = phrase(reasons.filter(isMiss));
  const line = matches && misses ? t('ranking.matchesButMisses', { matches, misses }) : matches || misses;
  return line.charAt(0).toUpperCase() + line.slice(1);
}
