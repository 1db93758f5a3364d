import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { describeSpeed } from '@/components/pattern/describe-reasons';
import { describeNoAddress } from '@/components/pattern/describe-setup';
import { space, type Tone } from '@/constants/theme';
import type { SongSetup } from '@/data/songs/song-setup';

import { useStageScale } from './stage-scale';
import { StageText } from './stage-text';

interface FigureProps {
  testID: string;
  label: string;
  value: number | string;
  points: number;
  tone?: Tone;
}

function Figure({ testID, label, value, points, tone }: FigureProps) {
  return (
    <YStack accessible flexGrow={1} alignItems="center">
      <StageText points={17} tone="quiet" numberOfLines={1}>
        {label}
      </StageText>
      <StageText testID={testID} points={points} tone={tone ?? 'text'} letterSpacing={-2}>
        {value}
      </StageText>
    </YStack>
  );
}

/** What to dial in: folder, song and tempo, as large as the screen allows, and the MIDI address under them. */
export function StageNumbers({ setup }: { setup: SongSetup }) {
  const { t } = useTranslation();
  const { sideways } = useStageScale();
  const { address, pedalBpm, match } = setup;
  const speed = match && describeSpeed(match.speed, t);
  const digits = `${address?.folderNumber}${address?.songNumber}`.length;
  const points = (sideways ? 88 : 104) * (digits > 4 ? 0.8 : 1);

  const tempo = (
    <Figure
      testID="stage-tempo"
      label={speed ?? t('pattern.pedalTempo')}
      value={pedalBpm ?? '–'}
      points={points}
      tone="accent"
    />
  );

  return (
    <YStack gap={space.xs}>
      <XStack flexWrap="wrap" alignItems="center" columnGap={space.md}>
        {address ? (
          <>
            <Figure
              testID="stage-folder"
              label={t('cue.columns.folderNumber')}
              value={address.folderNumber}
              points={points}
              tone={address.confirmed ? 'text' : 'amber'}
            />
            <Figure
              testID="stage-song"
              label={t('cue.columns.songNumber')}
              value={address.songNumber}
              points={points}
            />
          </>
        ) : (
          <StageText points={28} tone="amber" flex={1} textAlign="center" paddingVertical={space.md}>
            {describeNoAddress(setup, t).label}
          </StageText>
        )}
        {sideways && tempo}
      </XStack>
      {address?.confirmed === false && (
        <StageText points={14} kind="strong" tone="amber" textAlign="center">
          {t('cue.unconfirmed')}
        </StageText>
      )}
      {!sideways && tempo}
      {address && (
        <StageText testID="stage-midi" points={18} tone="quiet" textAlign="center">
          MSB <StageText points={30}>{address.msb}</StageText> · LSB{' '}
          <StageText points={30}>{address.lsb}</StageText> · PC{' '}
          <StageText points={30}>{address.pc}</StageText>
        </StageText>
      )}
    </YStack>
  );
}
