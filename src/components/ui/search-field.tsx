import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { colors, corner, size, space } from '@/constants/theme';

import { Icon } from './icon';
import { BareInput } from './text-field';
import { Touchable } from './touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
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
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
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
