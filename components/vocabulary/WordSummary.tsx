import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MyWord } from '@/lib/vocabulary/myWord';

import { MeaningText } from './MeaningText';
import { WordText } from './WordText';

/** A word above its meaning, filling the free width of a row. */
export function WordSummary({ word }: { word: MyWord }): ReactNode {
  return (
    <View style={styles.text}>
      <WordText word={word.word} variant="bodyStrong" align="left" />
      <MeaningText
        meaning={word.meaning}
        variant="caption"
        color="textMuted"
        align="left"
        numberOfLines={2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
