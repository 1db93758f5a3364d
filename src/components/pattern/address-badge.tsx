import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, corner, space, type Tone } from '@/constants/theme';
import type { PedalAddress } from '@/core/catalog/pedal-address';
import type { MidiAddress } from '@/core/catalog/types';

import { Copy, type CopyProps } from '../ui/copy';

/** An amber question mark after a number that neither a card nor the player has confirmed. */
export function UnconfirmedMark(props: CopyProps) {
  const { t } = useTranslation();
  return (
    <Copy role="img" aria-label={t('address.unconfirmed')} kind="label" tone="amber" {...props}>
      {' ?'}
    </Copy>
  );
}

/** "Folder 19 · Song 2", as the pedal's screen counts. */
export function PositionText({ address, tone }: { address: PedalAddress; tone?: Tone }) {
  const { t } = useTranslation();
  return (
    <Copy testID="position" kind="label" tone={tone} style={{ flexShrink: 1 }}>
      {t('pattern.position', { ...address })}
      {!address.confirmed && <UnconfirmedMark />}
    </Copy>
  );
}

export function MidiBadge({ address: { msb, lsb, pc } }: { address: MidiAddress }) {
  return (
    <Copy testID="midi-badge" kind="label" tone="onWash" style={styles.badge}>
      MSB {msb} · LSB {lsb} · PC {pc}
    </Copy>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.tile,
    backgroundColor: colors.accentWash,
  },
});
