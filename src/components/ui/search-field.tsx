import { XStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  /** The placeholder and the accessible label. */
  label: string;
  value: string;
  onChange(value: string): void;
  maxLength?: number;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      paddingLeft="$md"
      paddingRight={value === '' ? '$md' : 0}
      borderRadius="$xl"
      borderWidth={1}
      borderColor={isFocused ? colors.accent : colors.border}
      backgroundColor={colors.glass}
    >
      <Icon name="search" tone="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="secondaryText"
          isPlain
          onPress={() => onChange('')}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
