import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { describeParts, describeSpeed } from '@/components/pattern/describe-reasons';
import { describeNoAddress } from '@/components/pattern/describe-setup';
import { SetupSummary } from '@/components/pattern/setup-summary';
import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Touchable } from '@/components/ui/touchable';
import { colors, space } from '@/constants/theme';
import type { Song } from '@/data/songs/song';
import type { SongSetup } from '@/data/songs/song-setup';

/** The player's own choice and note, once there is either. */
export function ChoiceCard({ song, setup, onPress }: { song: Song; setup: SongSetup; onPress: () => void }) {
  const { t } = useTranslation();
  const { status, match, address, pedalBpm, folder } = setup;
  const chosen = status !== 'suggested';
  if (!chosen && song.notes === '') return null;
  const songBpm = match?.pedalBpm ?? pedalBpm;
  const remarks = [
    status === 'moved' && t('choice.moved', { folder }),
    address === null && describeNoAddress(setup, t).hint,
    match && describeSpeed(match.speed, t),
    songBpm !== pedalBpm && t('choice.ownTempo', { bpm: songBpm }),
    match && describeParts(match.partCues, t),
  ].filter((remark) => typeof remark === 'string');

  return (
    <Touchable testID="choice" onPress={onPress}>
      <Panel padding={12} borderWidth={1} borderColor={colors.accentOutline}>
        <XStack alignItems="center" gap={space.sm}>
          <SetupSummary
            setup={setup}
            heading={
              <Copy kind="caption" tone="quiet">
                {t(chosen ? 'choice.title' : 'choice.none')}
              </Copy>
            }
          />
          <YStack alignItems="center">
            <Icon name="create-outline" tone="onWash" />
            <Copy kind="caption" tone="onWash">
              {t('correct.edit')}
            </Copy>
          </YStack>
        </XStack>
        {remarks.length > 0 && (
          <Copy kind="note" tone="quiet">
            {remarks.join('\n')}
          </Copy>
        )}
        {song.notes !== '' && (
          <Copy testID="note" kind="note" numberOfLines={3}>
            {song.notes}
          </Copy>
        )}
      </Panel>
    </Touchable>
  );
}
