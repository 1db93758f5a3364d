import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';
import { pedalAddress } from '@/core/catalog/pedal-address';
import type { Pattern } from '@/core/catalog/types';
import type { RankItem } from '@/core/ranking/types';
import { choosePattern } from '@/data/songs/choose-pattern';
import { watchWrite } from '@/lib/failed-write';

import { MidiBadge, PositionText } from './address-badge';
import { CHOOSE_BUTTON_WIDTH, ChooseButton } from './choose-button';
import { describeParts, describeReasons, describeSpeed } from './describe-reasons';
import { openPattern } from './pattern-segment';
import { RowContext } from './row-context';
import { Copy } from '../ui/copy';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const PODIUM = 3;
const PADDING = 12;

interface PatternRowProps {
  songId: string;
  /** Null for the card's own version of the song, which needs no score or reason. */
  rank: number | null;
  item: RankItem;
  /** Stands in for the local reason in the AI's ranking. */
  aiReason?: string;
}

/** Play and Use lie over the row rather than in it, since a button within a button is out of a screen reader's reach. */
export function PatternRow({ songId, rank, item, aiReason }: PatternRowProps) {
  const { t } = useTranslation();
  const shared = use(RowContext);
  const { pattern, score } = item;
  const choice = shared?.choice?.patternId === pattern.id ? shared.choice : null;
  const chosen = choice !== null;
  const playing = shared?.playingId === pattern.id;
  const byAi = aiReason !== undefined;
  const parts = rank === 1 && !byAi ? describeParts(item.partCues, t) : null;
  const podiumTone = byAi ? 'amber' : 'accent';

  return (
    <View style={[styles.frame, playing && styles.playing]}>
      <Touchable
        testID={byAi ? 'ai-pattern-row' : rank === null ? 'card-version-row' : 'pattern-row'}
        onPress={() => openPattern(songId, pattern.id)}>
        <XStack gap={space.xs} paddingVertical={PADDING}>
          <YStack minWidth={size.touch} minHeight={22 + size.touch} alignItems="center">
            {rank === null ? (
              <Icon name="star" size={18} tone="accent" />
            ) : (
              <Copy testID="rank" kind="figure" tone={rank <= PODIUM ? podiumTone : 'quiet'}>
                {rank}
              </Copy>
            )}
          </YStack>
          <YStack flex={1} gap={space.xs}>
            <XStack gap={space.sm} alignItems="flex-start">
              <XStack flex={1} flexWrap="wrap" alignItems="baseline" columnGap={space.sm}>
                <Copy
                  testID="pattern-name"
                  kind="figure"
                  tone={playing ? 'onWash' : 'text'}
                  style={{ flexShrink: 1 }}
                  numberOfLines={2}>
                  {pattern.name}
                </Copy>
                <Copy
                  testID="pattern-folder"
                  kind="label"
                  tone="quiet"
                  style={{ flexShrink: 1 }}
                  numberOfLines={1}>
                  {pattern.folder}
                </Copy>
              </XStack>
              {rank !== null && (
                <Copy testID="score" kind="figure">
                  {t('ranking.score', { score })}
                  <Copy kind="caption" tone="quiet">
                    /100
                  </Copy>
                </Copy>
              )}
            </XStack>
            {rank !== null && (
              <Copy testID="reasons" kind="note" tone="quiet">
                {aiReason ?? describeReasons(item.reasons, t, pattern)}
              </Copy>
            )}
            {parts !== null && (
              <Copy testID="row-parts" kind="note" tone="onWash">
                {parts}
              </Copy>
            )}
            <Settings pattern={pattern} tempo={choice ?? item} />
          </YStack>
        </XStack>
      </Touchable>
      <View style={styles.play}>{shared?.renderPlay(pattern, choice?.pedalBpm)}</View>
      <View style={styles.choose}>
        <ChooseButton
          name={pattern.name}
          chosen={chosen}
          onPress={() =>
            chosen ? shared?.editChoice() : void watchWrite(choosePattern(songId, pattern, item.pedalBpm))
          }
        />
      </View>
    </View>
  );
}

/** What to set, by hand and then over MIDI. */
function Settings({ pattern, tempo }: { pattern: Pattern; tempo: Pick<RankItem, 'pedalBpm' | 'speed'> }) {
  const { t } = useTranslation();
  const address = pedalAddress(pattern);
  const bpm = tempo.pedalBpm;
  const speed = describeSpeed(tempo.speed, t);
  return (
    <YStack gap={space.xs} minHeight={size.touch} marginRight={CHOOSE_BUTTON_WIDTH + space.xs}>
      <XStack flexWrap="wrap" columnGap={space.sm}>
        {address ? (
          <PositionText address={address} />
        ) : (
          <Copy kind="label" tone="amber" style={{ flexShrink: 1 }}>
            {t('address.unknown')}
          </Copy>
        )}
        {bpm !== null && (
          <Copy testID="pedal-tempo" kind="label">
            {t('ranking.pedalTempo', { bpm })}
          </Copy>
        )}
      </XStack>
      <XStack flexWrap="wrap" alignItems="center" columnGap={space.sm}>
        {address && <MidiBadge address={address} />}
        {!!speed && (
          <Copy testID="speed" kind="label" tone="amber">
            {speed}
          </Copy>
        )}
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  frame: { marginLeft: -space.sm, marginRight: -space.xs, paddingRight: space.xs, borderRadius: corner.row },
  playing: { backgroundColor: colors.accentWash },
  play: { position: 'absolute', left: 0, bottom: PADDING },
  choose: { position: 'absolute', right: space.xs, bottom: PADDING },
});
