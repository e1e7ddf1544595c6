import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import { isInRange } from '@/lib/drills/alignWords';
import type { Blank } from '@/lib/drills/blanks';
import { tokenizeText } from '@/lib/text/tokenize';
import { spacingScale, WORD_GAP } from '@/theme';

interface Props<Item> {
  text: string;
  blanks: readonly Item[];
  renderBlank: (blank: Item, blankIndex: number) => ReactNode;
}

/** A sentence that wraps around its blanks. Punctuation stays beside the blank that it touches. */
export function BlankSentence<Item extends Blank>({
  text,
  blanks,
  renderBlank,
}: Props<Item>): ReactNode {
  const textStyle = useSubtitleTextStyle();
  const tokens = tokenizeText(text);
  return (
    <View style={styles.sentence}>
      {tokens.map(({ prefix, word, suffix }, index) => {
        const blank = blanks.find((range) => isInRange(index, range));
        if (!blank) {
          return (
            <AppText key={index} style={textStyle}>
              {prefix + word + suffix}
            </AppText>
          );
        }
        if (index > blank.startIndex) return null;
        return (
          <View key={index} style={styles.blank}>
            <AppText style={textStyle}>{prefix}</AppText>
            {renderBlank(blank, blanks.indexOf(blank))}
            <AppText style={textStyle}>{tokens[blank.endIndex - 1]?.suffix}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: WORD_GAP,
    rowGap: spacingScale.xs,
  },
  blank: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
