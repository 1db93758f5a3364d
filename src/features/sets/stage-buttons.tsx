import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { DockShade } from '@/components/ui/dock';
import { Floating } from '@/components/ui/floating';
import { PillButton } from '@/components/ui/pill-button';
import { colors, floatShadow, size, space } from '@/constants/theme';
import type { SetSong } from '@/data/sets/set-songs';
import { indexOfPlace, stagePlaces } from '@/data/sets/stage-place';
import { useStore } from '@/hooks/use-store';

import { openStage } from './open-set';

/** The height that the buttons take from the foot of a set. */
export const STAGE_BUTTONS_ROOM = size.pill + space.sm;

export function StageButtons({ setId, setSongs }: { setId: string; setSongs: readonly SetSong[] }) {
  const { t } = useTranslation();
  const index = indexOfPlace(setSongs, useStore(stagePlaces).items.get(setId));
  return (
    <>
      <DockShade room={2 * STAGE_BUTTONS_ROOM} />
      <Floating>
        <XStack maxWidth="100%" gap={space.sm}>
          {index > 0 && (
            <PillButton
              look="plain"
              label={t('stage.restart')}
              onPress={() => openStage(setId, 'top')}
              style={[styles.button, styles.solid]}
            />
          )}
          <PillButton
            look="primary"
            icon="play"
            label={index > 0 ? t('stage.resume', { number: index + 1 }) : t('stage.start')}
            onPress={() => openStage(setId)}
            style={styles.button}
          />
        </XStack>
      </Floating>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.pill, flexShrink: 1, boxShadow: floatShadow },
  solid: { backgroundColor: colors.panel },
});
