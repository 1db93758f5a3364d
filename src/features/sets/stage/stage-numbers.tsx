import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { UnconfirmedMark } from '@/components/pattern/address-badge';
import { describeSpeed } from '@/components/pattern/describe-reasons';
import { describeNoAddress } from '@/components/pattern/describe-setup';
import { colors, corner, space, type Tone } from '@/constants/theme';
import type { SongSetup } from '@/data/songs/song-setup';

import { useStageScale } from './stage-scale';
import { StageText } from './stage-text';

interface FigureProps {
  testID: string;
  label: ReactNode;
  value: number | string;
  points: number;
  tone?: Tone;
}

function Figure({ testID, label, value, points, tone = 'text' }: FigureProps) {
  return (
    <YStack
      accessible
      flexGrow={1}
      alignItems="center"
      paddingTop={space.xs}
      borderRadius={corner.row}
      backgroundColor={colors.page}>
      <StageText points={17} tone="quiet" numberOfLines={1}>
        {label}
      </StageText>
      <StageText testID={testID} points={points} tone={tone} style={{ letterSpacing: -2 }}>
        {value}
      </StageText>
    </YStack>
  );
}

/** What to dial in: folder, song and tempo, as large as the screen allows, and the MIDI address under them. */
export function StageNumbers({ setup, crowded }: { setup: SongSetup; crowded: boolean }) {
  const { t } = useTranslation();
  const { sideways } = useStageScale();
  const { address, pedalBpm, match } = setup;
  const speed = match && describeSpeed(match.speed, t);
  const manyDigits = address !== null && `${address.folderNumber}${address.songNumber}`.length > 4;
  const points = (sideways ? 86 : 104) * (manyDigits || (crowded && !sideways) ? 0.75 : 1);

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
    <YStack gap={space.sm}>
      <XStack gap={space.sm}>
        {address ? (
          <>
            <Figure
              testID="stage-folder"
              label={
                <>
                  {t('cue.columns.folderNumber')}
                  {!address.confirmed && (
                    <UnconfirmedMark kind="caption" style={{ fontSize: 17 }} maxFontSizeMultiplier={1} />
                  )}
                </>
              }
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
          <StageText
            points={28}
            tone="amber"
            style={{ flex: 1, alignSelf: 'center', textAlign: 'center', paddingVertical: space.md }}>
            {describeNoAddress(setup, t).label}
          </StageText>
        )}
        {sideways && tempo}
      </XStack>
      {!sideways && tempo}
      {address && (
        <StageText testID="stage-midi" points={34} style={{ textAlign: 'center' }}>
          {(['msb', 'lsb', 'pc'] as const).map((part, index) => (
            <Fragment key={part}>
              <StageText
                points={18}
                style={{ lineHeight: undefined }}
                tone="quiet">{`${index > 0 ? ' · ' : ''}${part.toUpperCase()} `}</StageText>
              {address[part]}
            </Fragment>
          ))}
        </StageText>
      )}
    </YStack>
  );
}
