import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { palette, type PaletteColor } from '../theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: PaletteColor };

export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
