import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/pill-button';
import { floatShadow, size, space } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';

import { pickAndAnalyze, pickingStore } from './analysis-run';

export function AnalyzePill({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <PillButton
      look="primary"
      icon="pulse"
      label={label ?? t('analyze.start')}
      busy={useStore(pickingStore)}
      onPress={() => void pickAndAnalyze()}
      style={{ minHeight: size.pill, paddingHorizontal: space.lg, boxShadow: floatShadow }}
    />
  );
}
