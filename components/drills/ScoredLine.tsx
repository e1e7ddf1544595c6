import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import { useSpeakText } from '@/hooks/useSpeakText';
import type { ScoredWord } from '@/lib/drills/scoreSpeech';
import { createThemedStyles, radii, spacingScale } from '@/theme';

/** The line with its matched words filled. A missed word is underlined, and spoken when tapped. */
export function ScoredLine({ words }: { words: ScoredWord[] }): ReactNode {
  const styles = useStyles();
  const textStyle = useSubtitleTextStyle();
  const { controller } = usePlayerSession();
  const speakText = useSpeakText();

  function speakWord(word: string): void {
    controller.pauseVideo();
    speakText(word);
  }

  return (
    <View style={styles.line}>
      {words.map(({ prefix, word, suffix, isMatched }, index) => {
        const text = (
          <AppText
            key={index}
            variant="heading"
            style={[textStyle, isMatched ? styles.matched : styles.missed]}
          >
            {prefix + word + suffix}
          </AppText>
        );
        if (isMatched) return text;
        return (
          <Touchable
            key={index}
            aria-label={`Missed. Hear ${word}`}
            style={styles.missedTarget}
            onPress={() => speakWord(word)}
          >
            {text}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
  },
  matched: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: palette.tones.green.background,
    color: palette.tones.green.foreground,
  },
  // The target overlaps the rows beside it instead of making its own row taller.
  missedTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -7,
    paddingHorizontal: 2,
  },
  missed: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: palette.primary,
  },
}));
