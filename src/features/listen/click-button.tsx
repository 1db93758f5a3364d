import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';

import { listenTo, refusedSongStore, stopClick, stopListening } from './player';
import { useListening } from './use-listening';

/** A click over the song, which follows each correction. It stops when the button goes. */
export function ClickButton({ songId }: { songId: string }) {
  const { t } = useTranslation();
  const clicking = useListening(songId, ({ plan }) => plan.drums === 'click');
  const alone = useListening(songId, ({ plan }) => plan.drums === 'click' && !plan.excerpt);
  const refused = useStore(refusedSongStore) === songId;
  useEffect(() => stopClick, []);

  return (
    <YStack gap={space.xs}>
      <PillButton
        look={clicking ? 'primary' : 'soft'}
        icon={clicking ? 'stop' : 'play'}
        label={t(clicking ? 'listen.stopClick' : 'listen.playClick')}
        onPress={() => (clicking ? stopListening() : listenTo(songId, null))}
      />
      <Copy kind="note" tone={refused ? 'amber' : 'quiet'} style={{ textAlign: 'center' }}>
        {t(refused ? 'listen.refused' : alone ? 'listen.clickAlone' : 'listen.clickHint')}
      </Copy>
    </YStack>
  );
}
