import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactNode } from 'react';

import { type ColorName, type Tone, usePalette } from '@/theme';

interface Props {
  /** The name of a free FontAwesome 6 icon. */
  name: string;
  size?: number;
  color?: ColorName;
  /** Takes the tone's foreground colour instead of `color`. */
  tone?: Tone;
  isOutlined?: boolean;
}

export function Icon({
  name,
  size = 18,
  color = 'textSecondary',
  tone,
  isOutlined = false,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <FontAwesome6
      aria-hidden
      name={name}
      size={size}
      color={tone ? palette.tones[tone].foreground : palette[color]}
      solid={!isOutlined}
    />
  );
}
