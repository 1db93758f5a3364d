import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { BarDrawing, HitMark } from '@/components/pattern/bar-drawing';
import { Copy } from '@/components/ui/copy';
import { space } from '@/constants/theme';
import type { KnownPattern } from '@/core/catalog/types';
import type { Rhythm } from '@/core/music/rhythm';
import { overlayBars } from '@/core/ranking/overlay';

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
