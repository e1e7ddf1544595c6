import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { createThemedStyles, maxFontScales, radii, spacingScale } from '@/theme';

interface Props {
  letters: readonly string[];
  usedIndexes: readonly number[];
  onSelect: (index: number) => void;
}

/** A used tile leaves a placeholder, so that the other tiles never move. */
export function LetterTiles({ letters, usedIndexes, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {letters.map((letter, index) =>
        usedIndexes.includes(index) ? (
          <View key={index} style={styles.placeholder} />
        ) : (
          <Touchable
            key={index}
            aria-label={`Letter ${letter}`}
            style={[styles.placeholder, styles.tile]}
            onPress={() => onSelect(index)}
          >
            <AppText variant="section" align="center" maxFontSizeMultiplier={maxFontScales.compact}>
              {letter}
            </AppText>
          </Touchable>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacingScale.sm },
  placeholder: {
    width: 48,
    height: 48,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  tile: {
    justifyContent: 'center',
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
