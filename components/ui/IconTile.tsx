import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, usePalette } from '@/theme';

import { Icon } from './Icon';

interface Props {
  icon: string;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 36 }: Props): ReactNode {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.42)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
