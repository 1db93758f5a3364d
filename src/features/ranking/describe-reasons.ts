import type { TFunction } from 'i18next';

import { isMiss, type Reason } from '@/features/patterns/reasons';

/** One line: what matched, then what did not. */
export function describeReasons(reasons: readonly Reason[], t: TFunction): string {
  const phrase = (chosen: readonly Reason[]) => chosen.map((reason) => t(`reasons.${reason}`)).join(', ');
  const matches = phrase(reasons.filter((reason) => !isMiss(reason)));
  const misses = phrase(reasons.filter(isMiss));
  const line = matches && misses ? t('ranking.matchesButMisses', { matches, misses }) : matches || misses;
  return line.charAt(0).toUpperCase() + line.slice(1);
}
