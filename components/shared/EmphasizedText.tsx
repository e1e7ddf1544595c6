import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui';
import { findPhraseRange } from '@/lib/text/phrase';
import { createThemedStyles, fontFamilies } from '@/theme';

interface Props extends Omit<AppTextProps, 'children'> {
  text: string;
  /** The word or words to show in bold. */
  phrase: string;
}

export function EmphasizedText({ text, phrase, ...textProps }: Props): ReactNode {
  const styles = useStyles();
  const { startIndex, endIndex } = findPhraseRange(text, phrase) ?? { startIndex: 0, endIndex: 0 };
  return (
    <AppText variant="quote" {...textProps}>
      {text.slice(0, startIndex)}
      <Text style={styles.phrase}>{text.slice(startIndex, endIndex)}</Text>
      {text.slice(endIndex)}
    </AppText>
  );
}

const useStyles = createThemedStyles((palette) => ({
  phrase: { fontFamily: fontFamilies.bold, color: palette.text },
}));
