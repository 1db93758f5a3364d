import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { colors, corner, space } from '@/constants/theme';
import type { MidiAddress } from '@/features/patterns/types';

export function MidiBadge({ address: { msb, lsb, pc } }: { address: MidiAddress }) {
  return (
    <XStack
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={space.xs}
      borderRadius={corner.tile}
      backgroundColor={colors.accentWash}>
      <Copy testID="midi-badge" kind="label" tone="onWash" flexShrink={1}>
        MSB <Figure value={msb} /> · LSB <Figure value={lsb} /> · PC <Figure value={pc} />
      </Copy>
    </XStack>
  );
}

function Figure({ value }: { value: number }) {
  return (
    <Copy kind="label" fontFamily="$heavy">
      {value}
    </Copy>
  );
}
