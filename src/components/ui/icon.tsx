import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value outside the palette, such as a sport accent. Overrides `color`. */
  tintColor?: string;
}

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', tintColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? colors[color]} />;
}
