import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTvMetrics } from './tv-metrics';
import { TV_COLORS, TV_TEXT_VARIANTS, type TvTextVariant } from './tv-theme';
import { useTvAccent } from './use-tv-accent';

interface TvTextProps extends TextProps {
  variant?: TvTextVariant;
  tone?: 'text' | 'secondaryText' | 'accent';
  isTabular?: boolean;
}

/** One line unless `numberOfLines` says otherwise. The device's text size does not apply to a TV. */
export function TvText({
  variant = 'body',
  tone = 'text',
  isTabular = false,
  style,
  ...textProps
}: TvTextProps): ReactElement {
  const { unit } = useTvMetrics();
  const accent = useTvAccent();
  const { size, lineHeight, fontWeight, tracking } = TV_TEXT_VARIANTS[variant];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        {
          color: tone === 'accent' ? accent : TV_COLORS[tone],
          fontSize: size * unit,
          lineHeight: lineHeight * unit,
          letterSpacing: tracking * size * unit,
          fontWeight,
        },
        variant === 'overline' && { textTransform: 'uppercase' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
