import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { ActionRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { space } from '@/constants/theme';
import type { FolderPlace } from '@/core/catalog/folder-numbers';
import { isInDoubt } from '@/core/catalog/folder-questions';

interface FolderRowProps {
  place: FolderPlace;
  hint?: string;
  onPress: () => void;
}

export function FolderRow({ place, hint, onPress }: FolderRowProps) {
  const { t } = useTranslation();
  const { folder, number, certainty } = place;
  const spoken = [folder.name, number, certainty === 'unconfirmed' && t('folders.unconfirmed'), hint];

  return (
    <ActionRow
      testID="folder-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      label={folder.name}
      hint={hint}
      onPress={onPress}>
      <XStack alignItems="center" gap={space.sm}>
        <Copy testID="folder-number" kind="heading">
          {number ?? '–'}
        </Copy>
        {isInDoubt(place) ? (
          <Icon name="help-circle-outline" size={18} tone="amber" />
        ) : (
          <Icon name="create-outline" size={18} tone="quiet" />
        )}
      </XStack>
    </ActionRow>
  );
}
