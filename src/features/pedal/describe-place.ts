import type { TFunction } from 'i18next';

import type { FolderPlace } from '@/core/catalog/folder-numbers';

/** Why a folder has no number, or undefined when it has one. */
export function describeMissingNumber(
  { certainty, displaced }: FolderPlace,
  t: TFunction,
): string | undefined {
  if (displaced) return t('folders.displaced', { other: displaced.by.name, number: displaced.from });
  return certainty === 'absent' ? t('folders.absent') : undefined;
}
