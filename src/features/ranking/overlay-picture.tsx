import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { space } from '@/constants/theme';
import { overlayBars } from '@/features/patterns/overlay';
import type { KnownPattern } from '@/features/patterns/types';
import type { Rhythm } from '@/features/rhythm/types';

import { BarDrawing, HitMark } from './bar-drawing';

export function OverlayPicture({ rhythm, pattern }: { rhythm: Rhythm; pattern: KnownPattern }) {
  const { t } = useTranslation();
  return (
    <YStack gap={space.sm} paddingTop={space.sm}>
      <BarDrawing label={t('bar.overlay')} {...overlayBars(rhythm, pattern)} />
      <XStack flexWrap="wrap" justifyContent="center" columnGap={space.lg}>
        {(['song', 'pattern'] as const).map((layer) => (
          <XStack key={layer} alignItems="center" gap={space.sm}>
            <HitMark ring={layer === 'pattern'} diameter={14} />
            <Copy kind="note" tone="quiet">
              {t(`bar.${layer}`)}
            </Copy>
          </XStack>
        ))}
      </XStack>
    </YStack>
  );
}
