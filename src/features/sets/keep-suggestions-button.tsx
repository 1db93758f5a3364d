import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import { keepSuggestions } from '@/data/sets/keep-suggestions';
import type { SetSong } from '@/data/sets/set-songs';
import type { Song } from '@/data/songs/song';
import { useBusy } from '@/hooks/use-busy';
import { watchWrite } from '@/lib/failed-write';

export function KeepSuggestionsButton({ setSongs }: { setSongs: readonly SetSong[] }) {
  const { t } = useTranslation();
  const [busy, run] = useBusy();
  // A suggestion that cannot be kept is not offered again.
  const [tried, setTried] = useState<readonly Song[]>([]);
  const open = [...new Set(setSongs.map(({ song }) => song))].filter(
    (song) => !song.chosenPattern && !tried.includes(song),
  );
  if (open.length === 0) return null;

  const keep = async () => {
    if (await watchWrite(keepSuggestions(open))) setTried(open);
  };

  return (
    <YStack gap={space.xs}>
      <PillButton
        icon="checkmark-done"
        label={t('sets.keepSuggestions', { count: open.length })}
        busy={busy !== null}
        onPress={() => run('keep', keep)}
      />
      <Copy kind="note" tone="quiet" style={{ textAlign: 'center' }}>
        {t('sets.suggestionsHint')}
      </Copy>
    </YStack>
  );
}
