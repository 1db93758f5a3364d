import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';

import { Icon } from './icon';
import { BareInput } from './text-field';
import { Touchable } from './touchable';

interface SearchFieldProps {
  label: string;
  /** Shorter than the label, where there is little room. */
  placeholder?: string;
  value: string;
  onFocus?: () => void;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChange, onFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <XStack
      minHeight={size.field}
      alignItems="center"
      gap={space.sm}
      paddingLeft={space.md}
      borderRadius={corner.pill}
      borderWidth={1}
      borderColor={focused ? colors.accent : colors.panel}
      backgroundColor={colors.panel}>
      <Icon name="search" size={18} tone="quiet" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={{ flex: 1, outlineStyle: 'solid', outlineWidth: 0 }}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clear')}
          onPress={() => onChange('')}
          style={{ alignItems: 'center' }}>
          <Icon name="close-circle" size={18} tone="quiet" />
        </Touchable>
      )}
    </XStack>
  );
}
