import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { WordText } from '@/components/vocabulary/WordText';
import { radii, spacingScale, usePalette } from '@/theme';

interface Props {
  word: string;
  isCorrect: boolean;
}

export function SpellingFeedback({ word, isCorrect }: Props): ReactNode {
  const tone = isCorrect ? 'green' : 'red';
  const { background, foreground } = usePalette().tones[tone];
  return (
    <View style={[styles.feedback, { backgroundColor: background }]}>
      <Icon name={isCorrect ? 'circle-check' : 'circle-xmark'} size={24} tone={tone} />
      <AppText variant="label" style={{ color: foreground }}>
        {isCorrect ? 'Correct' : 'The word is'}
      </AppText>
      <WordText word={word} style={{ color: foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: {
    alignItems: 'center',
    gap: spacingScale.xs,
    padding: spacingScale.lg,
    borderRadius: radii.card,
  },
});
