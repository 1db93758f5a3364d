import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { CapsuleSwitcher } from '@/components/ui/capsule-switcher';
import type { ChoiceProps } from '@/components/ui/choice';
import { FieldLabel } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { GROOVES, SONG_TIME_SIGS, SWING_UNITS } from '@/core/music/rhythm';
import { isCompound } from '@/core/music/time-signature';
import type { TappedRhythm } from '@/data/songs/song';

export function LabelledChoice<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <YStack gap={space.xs}>
      <FieldLabel>{props.label}</FieldLabel>
      <CapsuleSwitcher {...props} />
    </YStack>
  );
}

type Choices = Pick<TappedRhythm, 'timeSig' | 'groove' | 'swingUnit'>;
export type RhythmChoice = { [Name in keyof Choices]: Pick<Choices, Name> }[keyof Choices];

/** Meter, groove and feel. */
export function RhythmChoices({
  rhythm,
  onChange,
}: {
  rhythm: Choices;
  onChange: (choice: RhythmChoice) => void;
}) {
  const { t } = useTranslation();
  // A compound beat's eighths are triplets already.
  const swingUnits = isCompound(rhythm.timeSig) ? (['sixteenth'] as const) : SWING_UNITS;
  return (
    <>
      <LabelledChoice
        label={t('rhythm.meter')}
        options={SONG_TIME_SIGS.map((value) => ({ value, label: value }))}
        value={rhythm.timeSig}
        onChange={(timeSig) => onChange({ timeSig })}
      />
      <LabelledChoice
        label={t('rhythm.groove')}
        options={GROOVES.map((value) => ({ value, label: t(`correct.grooves.${value}`) }))}
        value={rhythm.groove}
        onChange={(groove) => onChange({ groove })}
      />
      <LabelledChoice
        label={t('rhythm.feel')}
        options={[
          { value: 'straight' as const, label: t('rhythm.feels.straight') },
          ...swingUnits.map((value) => ({ value, label: t(`correct.swingUnits.${value}`) })),
        ]}
        value={rhythm.swingUnit ?? 'straight'}
        onChange={(value) => onChange({ swingUnit: value === 'straight' ? null : value })}
      />
    </>
  );
}
