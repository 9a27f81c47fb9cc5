import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { ICON_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { Tone } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the control or text beside it carries the accessible label. */
export function Icon({ name, size = ICON_SIZE.md, tone = 'text', color }: IconProps): ReactElement {
  const toneColor = useColors()[tone];
  return <Ionicons name={name} size={size} color={color ?? toneColor} aria-hidden />;
}
