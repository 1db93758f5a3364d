import { useTranslation } from 'react-i18next';
import type { GetProps } from 'tamagui';

import { colors, corner, space } from '@/constants/theme';
import type { PedalAddress } from '@/core/catalog/pedal-address';
import type { MidiAddress } from '@/core/catalog/types';

import { Copy } from '../ui/copy';

/** An amber question mark after a number that neither a card nor the player has confirmed. */
export function UnconfirmedMark(props: GetProps<typeof Copy>) {
  const { t } = useTranslation();
  return (
    <Copy role="img" aria-label={t('address.unconfirmed')} kind="label" tone="amber" {...props}>
      {' ?'}
    </Copy>
  );
}

/** "Folder 19 · Song 2", as the pedal's screen counts. */
export function PositionText({ address, ...props }: { address: PedalAddress } & GetProps<typeof Copy>) {
  const { t } = useTranslation();
  return (
    <Copy testID="position" kind="label" flexShrink={1} {...props}>
      {t('pattern.position', { ...address })}
      {!address.confirmed && <UnconfirmedMark kind={props.kind ?? 'label'} />}
    </Copy>
  );
}

export function MidiBadge({ address: { msb, lsb, pc } }: { address: MidiAddress }) {
  return (
    <Copy
      testID="midi-badge"
      kind="label"
      tone="onWash"
      flexShrink={1}
      overflow="hidden"
      paddingHorizontal={space.sm}
      paddingVertical={2}
      borderRadius={corner.tile}
      backgroundColor={colors.accentWash}>
      MSB {msb} · LSB {lsb} · PC {pc}
    </Copy>
  );
}
