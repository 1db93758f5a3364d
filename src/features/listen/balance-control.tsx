import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { radioGroupProps, radioProps } from '@/components/ui/choice';
import { Copy } from '@/components/ui/copy';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, size } from '@/constants/theme';

const STOPS = [
  { name: 'songAlone', balance: 0 },
  { name: 'moreSong', balance: 0.25 },
  { name: 'even', balance: 0.5 },
  { name: 'moreDrums', balance: 0.75 },
  { name: 'drumsAlone', balance: 1 },
] as const;

/** A fader with five stops, each of them one tap away. */
export function BalanceControl({ value, onChange }: { value: number; onChange: (balance: number) => void }) {
  const { t } = useTranslation();
  return (
    <YStack>
      <XStack aria-hidden justifyContent="space-between">
        {(['songAlone', 'drumsAlone'] as const).map((end) => (
          <Copy key={end} kind="caption" tone="quiet">
            {t(`listen.balance.${end}`)}
          </Copy>
        ))}
      </XStack>
      <XStack
        {...radioGroupProps(t('listen.balance.label'))}
        alignItems="center"
        justifyContent="space-between">
        <YStack
          position="absolute"
          left={size.touch / 2}
          right={size.touch / 2}
          height={4}
          backgroundColor={colors.hairline}
        />
        {STOPS.map(({ name, balance }) => {
          const chosen = balance === value;
          return (
            <Touchable
              key={name}
              aria-label={t(`listen.balance.${name}`)}
              {...radioProps(chosen, () => onChange(balance))}
              style={{ alignItems: 'center' }}>
              <YStack
                width={chosen ? 26 : 10}
                aspectRatio={1}
                borderRadius={corner.pill}
                backgroundColor={chosen ? colors.accent : colors.quiet}
              />
            </Touchable>
          );
        })}
      </XStack>
    </YStack>
  );
}
