import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/theme';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface Props<Value> extends ChoiceProps<Value> {
  label: string;
  /** Gives the chips equal widths. By default each is as wide as its label. */
  columnCount?: number;
}

export function ChipGroup<Value>({
  label,
  columnCount,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          isSelected={choice.value === value}
          style={[styles.chip, columnCount !== undefined && { width: `${100 / columnCount}%` }]}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacingScale.xs },
  chip: { paddingHorizontal: spacingScale.xs },
});
