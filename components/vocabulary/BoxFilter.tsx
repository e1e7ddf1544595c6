import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatTile } from '@/components/ui';
import { WORD_BOXES, type WordBox } from '@/lib/vocabulary/myWord';
import type { WordCounts } from '@/lib/vocabulary/wordCounts';
import { spacingScale } from '@/theme';

import { BOX_APPEARANCES } from './boxAppearances';

interface Props {
  counts: WordCounts;
  value: WordBox | null;
  onChange: (box: WordBox | null) => void;
}

export function BoxFilter({ counts, value, onChange }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {WORD_BOXES.map((box) => (
        <StatTile
          key={box}
          {...BOX_APPEARANCES[box]}
          value={counts[box].toLocaleString('en')}
          isSelected={box === value}
          onPress={() => onChange(box === value ? null : box)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
