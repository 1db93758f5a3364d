import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { ANALYSIS_STAGES, type AnalysisStage } from '@/core/analysis/types';
import { useAnnouncement } from '@/hooks/use-announcement';

export function StageList({ current }: { current: AnalysisStage }) {
  const { t } = useTranslation();
  const reached = ANALYSIS_STAGES.indexOf(current);
  const spoken = t(`analyze.stages.${current}`);
  useAnnouncement(spoken);

  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={spoken}
      aria-valuemin={0}
      aria-valuemax={ANALYSIS_STAGES.length}
      aria-valuenow={reached}
      gap={12}>
      {ANALYSIS_STAGES.map((stage, index) => (
        <XStack key={stage} alignItems="center" gap={12}>
          <Icon
            name={
              index < reached ? 'checkmark-circle' : index === reached ? 'radio-button-on' : 'ellipse-outline'
            }
            size={22}
            tone={index <= reached ? 'accent' : 'quiet'}
          />
          <Copy kind="strong" tone={index === reached ? 'text' : 'quiet'}>
            {t(`analyze.stages.${stage}`)}
          </Copy>
        </XStack>
      ))}
    </YStack>
  );
}
