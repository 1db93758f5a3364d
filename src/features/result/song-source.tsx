import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import { MAX_SECONDS } from '@/core/audio/limits';
import { ENGINE_VERSION } from '@/core/music/rhythm';
import type { Song } from '@/data/songs/song';
import { minutesAndSeconds } from '@/lib/format';

/** Where the song came from, and the way to a file or a better analysis. */
export function SongSource({ song, onPickFile }: { song: Song; onPickFile: () => void }) {
  const { t } = useTranslation();
  const { source, analysis } = song;
  const date = new Date(song.createdAt);
  const lines =
    source.kind === 'tapped'
      ? [t('result.addedOn', { date })]
      : [
          `${source.fileName} · ${minutesAndSeconds(source.durationSec)}`,
          t('result.analyzedOn', { date }) +
            (source.durationSec > MAX_SECONDS
              ? ` · ${t('result.firstMinutes', { minutes: MAX_SECONDS / 60 })}`
              : ''),
        ];
  const wantsFile = (analysis?.engineVersion ?? 0) < ENGINE_VERSION;
  if (wantsFile) lines.push(t(analysis ? 'result.olderAnalysis' : 'result.noFile'));

  return (
    <YStack gap={space.sm}>
      <YStack>
        {lines.map((line, index) => (
          <Copy
            key={index}
            kind="note"
            tone="quiet"
            style={{ textAlign: 'center' }}
            numberOfLines={index === 0 ? 2 : undefined}>
            {line}
          </Copy>
        ))}
      </YStack>
      {wantsFile && (
        <PillButton
          icon="pulse"
          label={t(analysis ? 'result.analyzeAgain' : 'result.addFile')}
          onPress={onPickFile}
        />
      )}
    </YStack>
  );
}
