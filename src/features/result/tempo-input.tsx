import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { BareInput, FieldError, FieldLabel } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { UnsavedInput } from '@/components/ui/unsaved-input';
import { colors, corner, fonts, space } from '@/constants/theme';
import { isPlayable } from '@/core/music/correction-steps';
import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from '@/core/music/pedal-tempo';
import { roundTo } from '@/lib/numbers';

import { TapPad } from './tap-pad';
import { useSaveOnLeaving } from './use-save-on-leaving';

/** With a decimal point or comma. Null for what the pedal cannot play. */
function readBpm(text: string, decimals: number): number | null {
  const bpm = /^\d+([.,]\d*)?$/.test(text.trim()) ? roundTo(parseFloat(text.replace(',', '.')), decimals) : 0;
  return isPlayable(bpm) ? bpm : null;
}

interface TempoInputProps {
  label: string;
  bpm: number | null;
  decimals: 0 | 1;
  /** Typed, stepped or tapped. A typed tempo comes when the field is left, since "400" begins with 40. */
  onChange: (bpm: number, refinesTaps: boolean) => unknown;
  /** For a form, which reads the field while it still has the focus. */
  onType?: (bpm: number | null) => void;
  /** Adds Half and Double. */
  onScale?: (factor: number) => void;
  /** Says that a tempo is needed, while there is none. */
  demanded?: boolean;
}

export function TempoInput({ label, bpm, decimals, onChange, onType, onScale, demanded }: TempoInputProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [left, setLeft] = useState(false);
  // Quick steps build on each other before the first is stored.
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const typed = draft === null ? null : readBpm(draft, decimals);
  const value = typed ?? unsaved ?? bpm;
  const refused = (draft !== null && typed === null && left) || (demanded && value === null);

  const send = async (next: number, refinesTaps = false) => {
    setDraft(null);
    setUnsaved(next);
    await onChange(next, refinesTaps);
    setUnsaved((latest) => (latest === next ? null : latest));
  };
  const leave = () => (typed === null ? setLeft(true) : void send(typed));
  useSaveOnLeaving(leave);

  const stepper = (name: 'slower' | 'faster', symbol: string, to: number) => (
    <Key
      repeatable
      label={t(`tempo.${name}`)}
      symbol={symbol}
      disabled={!isPlayable(to)}
      onPress={() => void send(to)}
    />
  );
  const scaler = (name: 'half' | 'double', symbol: string, factor: number) => (
    <Key
      label={t(`correct.${name}`)}
      symbol={symbol}
      disabled={!isPlayable((value ?? 0) * factor)}
      onPress={() => {
        if (typed !== null) void send(typed);
        setDraft(null);
        onScale?.(factor);
      }}
    />
  );

  return (
    <YStack gap={space.xs}>
      <FieldLabel>{label}</FieldLabel>
      <XStack gap={space.xs}>
        {stepper('slower', '−', Math.ceil(value ?? 0) - 1)}
        <BareInput
          selectTextOnFocus
          aria-label={label}
          inputMode={decimals ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          maxLength={6}
          maxFontSizeMultiplier={1.3}
          value={draft ?? (value === null ? '' : t('tempo.figure', { bpm: value }))}
          onChangeText={(text) => {
            setDraft(text);
            setLeft(false);
            onType?.(readBpm(text, decimals));
          }}
          onBlur={leave}
          style={[styles.input, refused && styles.refused]}
        />
        {stepper('faster', '+', Math.floor(value ?? 0) + 1)}
      </XStack>
      <FieldError message={refused ? t('tempo.outside', { min: PEDAL_MIN_BPM, max: PEDAL_MAX_BPM }) : null} />
      <XStack gap={space.xs}>
        {onScale && scaler('half', '½', 0.5)}
        <TapPad onTempo={(tapped, refines) => void send(roundTo(tapped, decimals), refines)} />
        {onScale && scaler('double', '×2', 2)}
      </XStack>
      {!!draft && typed === null && <UnsavedInput />}
    </YStack>
  );
}

interface KeyProps {
  label: string;
  symbol: string;
  disabled: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

function Key({ label, symbol, ...props }: KeyProps) {
  return (
    <Touchable aria-label={label} style={styles.key} {...props}>
      <Copy kind="heading">{symbol}</Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { width: 64, alignItems: 'center', borderRadius: corner.row, backgroundColor: colors.panel },
  input: {
    flex: 1,
    minHeight: 56,
    textAlign: 'center',
    fontFamily: fonts.heavy,
    fontSize: 28,
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  refused: { borderColor: colors.danger },
});
