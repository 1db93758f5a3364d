import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { ActionRow, RowDivider } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { colors, corner, space } from '@/constants/theme';
import { midiAddress } from '@/core/catalog/midi';
import type { CatalogFolder } from '@/core/catalog/types';

interface FolderRowProps {
  folder: CatalogFolder;
  setByPlayer: boolean;
  first: boolean;
  last: boolean;
  onPress: () => void;
}

export function FolderRow({ folder, setByPlayer, first, last, onPress }: FolderRowProps) {
  const { t } = useTranslation();
  const { msb, lsb } = midiAddress({ folderNumber: folder.number, songNumber: 1 });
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
      <ActionRow
        testID="folder-row"
        label={folder.name}
        hint={`${t('pedal.patterns', { count: folder.songCount })} · MSB ${msb} · LSB ${lsb}`}
        onPress={onPress}>
        <XStack alignItems="center" gap={space.sm}>
          <Copy testID="folder-number" kind="heading" tone={setByPlayer ? 'accent' : 'text'}>
            {folder.number}
          </Copy>
          <Icon name="create-outline" size={18} tone={setByPlayer ? 'accent' : 'quiet'} />
        </XStack>
      </ActionRow>
    </YStack>
  );
}
