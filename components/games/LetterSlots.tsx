import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { createThemedStyles } from '@/theme';

interface Props {
  letters: readonly string[];
  slotCount: number;
}

/** The word as built so far. It stays on one line, so its 15 slots leave no room for larger text. */
export function LetterSlots({ letters, slotCount }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`Your answer, ${letters.length} of ${slotCount} letters: ${letters.join(' ')}`}
      style={styles.row}
    >
      {Array.from({ length: slotCount }, (_, index) => (
        <View key={index} style={[styles.slot, index === letters.length && styles.nextSlot]}>
          <AppText variant="section" align="center" allowFontScaling={false}>
            {letters[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
  slot: { flex: 1, maxWidth: 32, height: 32, borderBottomWidth: 2, borderColor: palette.outline },
  nextSlot: { borderBottomWidth: 3, borderColor: palette.primary },
}));
