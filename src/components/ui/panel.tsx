import { styled, YStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';

export const Panel = styled(YStack, {
  gap: space.sm,
  padding: space.md,
  borderRadius: corner.panel,
  backgroundColor: colors.panel,
});
