import { useTranslation } from 'react-i18next';

import { Group, GroupHeading, ValueRow } from '@/components/ui/group';
import type { KnownPattern } from '@/core/catalog/types';

export function PatternFacts({ pattern }: { pattern: KnownPattern }) {
  const { t } = useTranslation();
  const { bpmMin, bpmMax, defaultBpm, kit, parts, hasIntro } = pattern;
  return (
    <>
      <GroupHeading>{t('pattern.facts')}</GroupHeading>
      <Group>
        <ValueRow label={t('rhythm.timeSig')} value={pattern.timeSig} />
        <ValueRow label={t('rhythm.groove')} value={t(`rhythm.grooves.${pattern.groove}`)} />
        <ValueRow
          label={t('rhythm.feel')}
          value={
            pattern.swingUnit
              ? t(`rhythm.swingUnits.${pattern.swingUnit}`)
              : t(`rhythm.feels.${pattern.feel}`)
          }
        />
        <ValueRow label={t('pattern.tempoRange')} value={t('pattern.bpmRange', { bpmMin, bpmMax })} />
        <ValueRow label={t('pattern.defaultTempo')} value={t('rhythm.exactBpm', { bpm: defaultBpm })} />
        {kit !== null && <ValueRow label={t('pattern.kit')} value={kit} />}
        {parts !== null && <ValueRow label={t('pattern.parts')} value={String(parts)} />}
        {hasIntro !== null && (
          <ValueRow label={t('pattern.intro')} value={t(hasIntro ? 'common.yes' : 'common.no')} />
        )}
      </Group>
    </>
  );
}
