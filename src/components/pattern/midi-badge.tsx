import { XStack } from 'tamagui';

import { colors, corner } from '@/constants/theme';
import type { MidiAddress } from '@/core/catalog/types';

import { Copy } from '../ui/copy';

export function MidiBadge({ address: { msb, lsb, pc } }: { address: MidiAddress }) {
  return (
    <XStack
      maxWidth="100%"
      paddingHorizontal={8}
      paddingVertical={2}
      borderRadius={corner.tile}
      backgroundColor={colors.accentWash}>
      <Copy testID="midi-badge" kind="label" lineHeight={22} tone="onWash" flexShrink={1}>
        MSB <Figure value={msb} /> · LSB <Figure value={lsb} /> · PC <Figure value={pc} />
      </Copy>
    </XStack>
  );
}

function Figure({ value }: { value: number }) {
  return <Copy kind="figure">{value}</Copy>;
}
