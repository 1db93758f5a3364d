import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { RowDivider } from '@/components/ui/group';
import { colors, corner } from '@/constants/theme';
import type { FolderPlace } from '@/core/catalog/folder-numbers';
import { midiAddress } from '@/core/catalog/midi';

import { describeMissingNumber } from './describe-place';
import { FolderRow } from './folder-row';

interface FolderListItemProps {
  place: FolderPlace;
  first: boolean;
  last: boolean;
  onPress: () => void;
}

/** A folder and its bank, as a slice of one long card that a recycling list draws. */
export function FolderListItem({ place, first, last, onPress }: FolderListItemProps) {
  const { t } = useTranslation();
  const address = place.number === null ? null : midiAddress({ folderNumber: place.number, songNumber: 1 });
  const hint = address
    ? `${t('pedal.patterns', { count: place.folder.songCount })} · MSB ${address.msb} · LSB ${address.lsb}`
    : describeMissingNumber(place, t);
  const top = first ? corner.panel : 0;
  const bottom = last ? corner.panel : 0;

  return (
    <YStack
      borderTopLeftRadius={top}
      borderTopRightRadius={top}
      borderBottomLeftRadius={bottom}
      borderBottomRightRadius={bottom}
      backgroundColor={colors.panel}>
      {!first && <RowDivider />}
      <FolderRow place={place} hint={hint} onPress={onPress} />
    </YStack>
  );
}
