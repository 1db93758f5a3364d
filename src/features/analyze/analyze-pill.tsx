import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { PillButton } from '@/components/ui/pill-button';
import { floatShadow, size, space } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';

import { pickAndAnalyze, pickFileFor, pickingStore } from './pick-and-analyze';
import { QueuePill } from './queue-pill';

export function PickPill({ label, forSongId }: { label?: string; forSongId?: string }) {
  const { t } = useTranslation();
  return (
    <PillButton
      look="primary"
      icon="pulse"
      label={label ?? t('analyze.start')}
      busy={useStore(pickingStore)}
      onPress={() => void (forSongId ? pickFileFor(forSongId) : pickAndAnalyze())}
      style={{ flexShrink: 1, minHeight: size.pill, paddingHorizontal: space.lg, boxShadow: floatShadow }}
    />
  );
}

/** Floats above the dock, with the queue's progress beside it while there is one. */
export function AnalyzePill() {
  return (
    <XStack maxWidth="100%" alignItems="center" gap={space.sm}>
      <PickPill />
      <QueuePill />
    </XStack>
  );
}
