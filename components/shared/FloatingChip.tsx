import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacingScale } from '@/theme';

interface Props {
  label: string;
  icon: string;
  edge: 'top' | 'bottom';
  onPress: () => void;
}

/** An action that floats over a list without moving it. */
export function FloatingChip({ label, icon, edge, onPress }: Props): ReactNode {
  return (
    <View aria-live="polite" style={[styles.container, { [edge]: spacingScale.xs }]}>
      <Chip isSelected label={label} trailingIcon={icon} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignSelf: 'center' },
});
