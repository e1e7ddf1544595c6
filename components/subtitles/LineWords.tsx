import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { LONG_PRESS_DELAY_MS } from '@/constants/gestures';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import type { SubtitleLine } from '@/lib/api/types';
import type { WordOccurrence } from '@/lib/lookup/wordDraft';
import type { WordMark } from '@/lib/lookup/wordIndex';
import { tokenizeText } from '@/lib/text/tokenize';
import { createThemedStyles, fontFamilies, maxFontScales, WORD_GAP } from '@/theme';

export interface WordLookupProps {
  getWordMark: (word: string) => WordMark;
  onLookUp: (occurrence: WordOccurrence) => void;
}

interface Props extends WordLookupProps {
  line: SubtitleLine;
  onPress: (line: SubtitleLine) => void;
}

export function LineWords({ line, getWordMark, onLookUp, onPress }: Props): ReactNode {
  const styles = useStyles();
  const textStyle = [styles.word, useSubtitleTextStyle()];
  return (
    <View style={styles.words}>
      {tokenizeText(line.text).map(({ prefix, word, suffix }, index) => {
        const mark = getWordMark(word);
        return (
          <Pressable
            key={index}
            accessible={false}
            tabIndex={-1}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onPress={() => onPress(line)}
            onLongPress={() => onLookUp({ form: word, line })}
          >
            <Text maxFontSizeMultiplier={maxFontScales.body} style={textStyle}>
              {prefix}
              {mark ? <Text style={styles[mark]}>{word}</Text> : word}
              {suffix}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: WORD_GAP },
  word: { fontFamily: fontFamilies.regular, color: palette.text, userSelect: 'none' },
  listed: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: palette.primary,
  },
  saved: { borderRadius: 4, backgroundColor: palette.tones.orange.background },
}));
