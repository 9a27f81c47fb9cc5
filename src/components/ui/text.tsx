import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextStyle, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useScale } from '@/hooks/use-scale';

export type Tone = 'text' | 'secondaryText' | 'accent' | 'onAccent' | 'danger';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useColors()[tone];
  const variantStyle = getTextStyle(variant, useScale());
  return (
    <NativeText
      style={[variantStyle, { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
