import { styled, YStack } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';

export const Card = styled(YStack, {
  gap: space.sm,
  padding: space.md,
  borderRadius: corner.card,
  backgroundColor: colors.card,
});
