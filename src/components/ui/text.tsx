import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextStyle, MAX_TITLE_FONT_SCALE, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useScale } from '@/hooks/use-scale';

export type Tone = 'text' | 'secondaryText' | 'accent' | 'onAccent' | 'danger';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
  /** Makes the text a heading. Only desktop screen readers tell the levels apart. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useColors()[tone];
  const scale = useScale();
  const variantStyle = getTextStyle(variant, scale);
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      // The device's text size does not apply to the TV.
      allowFontScaling={scale === 1}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : undefined}
      style={[variantStyle, { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
