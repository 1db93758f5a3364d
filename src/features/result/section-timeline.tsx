import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { colors, space } from '@/constants/theme';
import { minutesAndSeconds } from '@/lib/format';

/** A section, by what is played in it: one of the song's beats, or one of a pattern's parts. */
export interface Stretch {
  readonly fromSec: number;
  readonly toSec: number;
  /** From 0. Stretches of one kind look alike, and a rest has none. */
  readonly kind: number | null;
  /** Stands for the name where that does not fit. */
  readonly mark: string;
  readonly name: string;
}

const LOOKS = [
  { ground: colors.accentOutline, tone: 'text' },
  { ground: colors.accent, tone: 'onAccent' },
  { ground: colors.quiet, tone: 'onAccent' },
] as const;
const REST = { ground: colors.inset, tone: 'quiet' } as const;

/** The share of the width that a mark, a time and a name each need on a small phone. */
const MARK_SHARE = 0.06;
const TIME_SHARE = 0.12;
const NAME_SHARE = 0.22;

const describe = ({ name, fromSec, toSec }: Stretch) =>
  `${name} · ${minutesAndSeconds(fromSec)}–${minutesAndSeconds(toSec)}`;

interface TimelineProps {
  stretches: readonly Stretch[];
  chosen: number | null;
  onChoose: (index: number) => void;
}

export function SectionTimeline({ stretches, chosen, onChoose }: TimelineProps) {
  const { t } = useTranslation();
  const length = stretches[stretches.length - 1].toSec - stretches[0].fromSec;
  return (
    <XStack role="group" aria-label={t('sections.title')} gap={2}>
      {stretches.map((stretch, index) => {
        const share = (stretch.toSec - stretch.fromSec) / length;
        const { ground, tone } = stretch.kind === null ? REST : LOOKS[stretch.kind % LOOKS.length];
        return (
          <Touchable
            key={index}
            testID="section"
            aria-label={describe(stretch)}
            aria-expanded={index === chosen}
            onPress={() => onChoose(index)}
            style={{ flexGrow: 100 * share, flexBasis: 0, minWidth: 6, justifyContent: 'flex-start' }}>
            <YStack
              height={28}
              justifyContent="center"
              borderRadius={6}
              borderWidth={index === chosen ? 2 : 0}
              borderColor={colors.text}
              backgroundColor={ground}>
              {share >= MARK_SHARE && (
                <Copy
                  kind="caption"
                  tone={tone}
                  style={{ textAlign: 'center' }}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}>
                  {share >= NAME_SHARE ? stretch.name : stretch.mark}
                </Copy>
              )}
            </YStack>
            {share >= TIME_SHARE && (
              <Copy kind="caption" tone="quiet" maxFontSizeMultiplier={1}>
                {minutesAndSeconds(stretch.fromSec)}
              </Copy>
            )}
          </Touchable>
        );
      })}
    </XStack>
  );
}

/** Names the chosen section, between arrows that reach those too short for a thumb. */
export function SectionStepper({ stretches, chosen, onChoose }: TimelineProps & { chosen: number }) {
  const { t } = useTranslation();
  const arrow = (way: 'back' | 'forward', to: number) =>
    stretches.length > 1 && (
      <RoundButton
        repeatable
        icon={`chevron-${way}`}
        label={t(`sections.${way}`)}
        disabled={!stretches[to]}
        onPress={() => onChoose(to)}
      />
    );
  return (
    <XStack alignItems="center" gap={space.sm}>
      {arrow('back', chosen - 1)}
      <Copy testID="section-name" aria-live="polite" kind="label" style={{ flex: 1, textAlign: 'center' }}>
        {describe(stretches[chosen])}
      </Copy>
      {arrow('forward', chosen + 1)}
    </XStack>
  );
}
