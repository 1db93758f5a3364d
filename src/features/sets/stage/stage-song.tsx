import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { describeParts } from '@/components/pattern/describe-reasons';
import { space } from '@/constants/theme';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';
import { useSetup } from '@/data/songs/use-setup';

import { BeatLamps } from './beat-lamps';
import { stageBeat } from './stage-beat';
import { StageNumbers } from './stage-numbers';
import { useStageScale } from './stage-scale';
import { StageText } from './stage-text';

// In characters. Past these the type is smaller, so that all of it shows without scrolling.
const LONG_TITLE = 28;
const MUCH_TEXT = { onTallScreen: 130, elsewhere: 80 };

export function StageSong({ song, blinking }: { song: Song; blinking: boolean }) {
  const { t } = useTranslation();
  const { sideways, fit } = useStageScale();
  const setup = useSetup(song);
  const rhythm = currentRhythm(song);
  const parts = setup.match && describeParts(setup.match.partCues, t);
  const note = song.notes.trim();
  const tall = !sideways && fit(100) >= 100;
  const crowded = [song.title, note, parts].join('').length > MUCH_TEXT[tall ? 'onTallScreen' : 'elsewhere'];
  const textAlign = sideways ? 'left' : 'center';
  const pattern = setup.status === 'suggested' ? t('setup.suggestion', { name: setup.name }) : setup.name;

  const heading = (
    <YStack aria-live="polite">
      <StageText
        testID="stage-title"
        role="heading"
        aria-level={1}
        points={crowded || song.title.length > LONG_TITLE ? 30 : 40}
        numberOfLines={3}
        style={{ textAlign }}>
        {song.title}
      </StageText>
      <StageText
        testID="stage-pattern"
        points={20}
        kind="strong"
        tone="onWash"
        numberOfLines={2}
        style={{ textAlign }}>
        {`${pattern} · ${rhythm.timeSig}`}
      </StageText>
    </YStack>
  );

  const numbers = (
    <YStack gap={fit(12)}>
      <StageNumbers setup={setup} crowded={crowded} />
      <BeatLamps key={song.id} {...stageBeat(rhythm, setup)} blinking={blinking} height={fit(32)} />
    </YStack>
  );

  const reminders = (
    <YStack gap={space.xs}>
      {note !== '' && (
        <StageText testID="stage-note" points={crowded ? 22 : 26} style={{ textAlign }}>
          {note}
        </StageText>
      )}
      {parts !== null && (
        <StageText
          testID="stage-parts"
          points={crowded ? 19 : 22}
          kind="strong"
          tone="onWash"
          style={{ textAlign }}>
          {parts}
        </StageText>
      )}
    </YStack>
  );

  return sideways ? (
    <XStack flexGrow={1} gap={space.md}>
      <YStack flex={2} gap={space.sm}>
        {heading}
        {reminders}
      </YStack>
      <YStack flex={3} justifyContent="center">
        {numbers}
      </YStack>
    </XStack>
  ) : (
    <YStack flexGrow={1} justifyContent="space-evenly" gap={space.sm}>
      {heading}
      {numbers}
      {reminders}
    </YStack>
  );
}
