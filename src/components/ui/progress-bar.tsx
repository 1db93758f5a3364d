import { YStack } from 'tamagui';

import { colors, corner } from '@/constants/theme';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius={corner.pill}
      backgroundColor={colors.hairline}>
      <YStack
        width={`${percent}%`}
        height="100%"
        borderRadius={corner.pill}
        backgroundColor={colors.accent}
      />
    </YStack>
  );
}
