import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { ChipRow } from '@/components/ui/chip-row';
import type { ChoiceProps } from '@/components/ui/choice';
import { Copy } from '@/components/ui/copy';
import { space } from '@/constants/theme';
import { minutesAndSeconds } from '@/lib/format';

import { BalanceControl } from './balance-control';
import type { Plan } from './plan-sound';
import { changeWish, setBalance } from './player';

function NumberedChoice({ label, options, value, onChange }: ChoiceProps<number>) {
  if (options.length < 2) return null;
  return (
    <YStack>
      <Copy aria-hidden kind="caption" tone="quiet">
        {label}
      </Copy>
      <ChipRow
        label={label}
        options={options.map((option) => ({ ...option, value: String(option.value) }))}
        value={String(value)}
        onChange={(chosen) => onChange(Number(chosen))}
      />
    </YStack>
  );
}

export const hasOptions = ({ excerpt, parts }: Plan) => excerpt !== null || parts.length > 1;

export function PlayerOptions({ plan, balance }: { plan: Plan; balance: number }) {
  const { t } = useTranslation();
  const { excerpt, sections, drums, parts } = plan;
  return (
    <YStack gap={space.xs} paddingHorizontal={space.md} paddingTop={space.md}>
      {excerpt && (
        <NumberedChoice
          label={t('listen.section')}
          options={sections.map(({ section, fromSec }) => ({
            value: section,
            label: minutesAndSeconds(fromSec),
          }))}
          value={excerpt.section}
          // Each section comes with the part that suits it.
          onChange={(section) => changeWish({ section, part: undefined })}
        />
      )}
      {drums !== 'click' && (
        <NumberedChoice
          label={t('listen.parts')}
          options={parts.map((part) => ({ value: part, label: t('listen.part', { part }) }))}
          value={drums.part}
          onChange={(part) => changeWish({ part })}
        />
      )}
      {excerpt && <BalanceControl value={balance} onChange={setBalance} />}
    </YStack>
  );
}
