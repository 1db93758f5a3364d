import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, corner, space } from '@/constants/theme';
import type { SongSetup } from '@/data/songs/song-setup';

import { PositionText } from './address-badge';
import { describeNoAddress } from './describe-setup';
import { Copy } from '../ui/copy';
import { Icon } from '../ui/icon';

const TILE = 54;

/** The pedal tempo: filled for the player's own choice, and outlined for a suggestion. */
export function PedalTile({ setup: { status, pedalBpm } }: { setup: SongSetup }) {
  const { t } = useTranslation();
  const chosen = status !== 'suggested';
  return (
    <View style={[styles.tile, chosen && styles.chosenTile]}>
      <Copy testID="setup-bpm" kind="heading" style={{ lineHeight: 22 }} tone={chosen ? 'onAccent' : 'text'}>
        {pedalBpm ?? '–'}
      </Copy>
      <Copy kind="caption" tone={chosen ? 'onAccent' : 'quiet'}>
        {t('setup.pedal')}
      </Copy>
    </View>
  );
}

interface SetupSummaryProps {
  /** The song's title, and whatever stands beside it. */
  heading: ReactNode;
  setup: SongSetup;
  /** Ends the last line. */
  detail?: string;
}

/** A song in a list, with what to set on the pedal for it. */
export function SetupSummary({ heading, setup, detail }: SetupSummaryProps) {
  const { t } = useTranslation();
  const chosen = setup.status !== 'suggested';
  return (
    <View style={styles.summary}>
      <PedalTile setup={setup} />
      <View style={styles.lines}>
        {heading}
        <View style={styles.pattern}>
          {chosen && <Icon name="checkmark-circle" size={14} tone="accent" />}
          <Copy
            testID="setup-pattern"
            kind="label"
            tone={chosen ? 'accent' : 'quiet'}
            style={{ flexShrink: 1 }}
            numberOfLines={1}>
            {chosen ? setup.name : t('setup.suggestion', { name: setup.name })}
          </Copy>
        </View>
        <View style={styles.place}>
          {setup.address ? (
            <PositionText address={setup.address} tone={chosen ? 'text' : 'quiet'} />
          ) : (
            <Copy kind="label" tone="amber" style={{ flexShrink: 1 }}>
              {describeNoAddress(setup, t).label}
            </Copy>
          )}
          {detail !== undefined && (
            <Copy testID="setup-detail" kind="note" tone="quiet">
              {detail}
            </Copy>
          )}
        </View>
      </View>
    </View>
  );
}

// Plain views, since a list draws many of these before its first frame.
const styles = StyleSheet.create({
  tile: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colors.accentOutline,
  },
  chosenTile: { borderColor: colors.accent, backgroundColor: colors.accent },
  summary: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 12 },
  lines: { flex: 1 },
  pattern: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  place: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
