import { YStack } from '@tamagui/stacks';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { ErrorText } from './error-text';
import { Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const borderColor = errorMessage ? colors.danger : colors.inset;
  return (
    <YStack gap="$xs">
      <Text variant="caption" tone="secondaryText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.inset, borderColor },
          style,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    fontSize: TEXT_VARIANTS.headline.fontSize,
  },
});
