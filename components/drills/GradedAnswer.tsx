import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import type { GradedBlank } from '@/lib/drills/gradeLine';
import { radii, spacingScale, usePalette } from '@/theme';

/** What the learner typed into a blank, in green with a tick or in red with a cross. */
export function GradedAnswer({ blank }: { blank: GradedBlank }): ReactNode {
  const { isCorrect, actualText, expectedText } = blank;
  const textStyle = useSubtitleTextStyle();
  const tone = isCorrect ? 'green' : 'red';
  const { background, foreground } = usePalette().tones[tone];
  const label = isCorrect
    ? `Correct: ${actualText}`
    : `Incorrect: ${actualText || 'no answer'}. The answer is ${expectedText}`;
  return (
    <View accessible aria-label={label} style={[styles.answer, { backgroundColor: background }]}>
      <Icon name={isCorrect ? 'check' : 'xmark'} size={14} tone={tone} />
      <AppText variant="heading" style={[textStyle, styles.text, { color: foreground }]}>
        {actualText || '…'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
  },
  text: { flexShrink: 1 },
});
