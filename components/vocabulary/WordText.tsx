import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui';

/** A longer word does not fit a small phone's width at the display size. */
const MAX_DISPLAY_LENGTH = 13;

interface Props extends Omit<AppTextProps, 'children'> {
  word: string;
}

/** A saved word or phrase. It shrinks to fit, because a break inside a word hides its spelling. */
export function WordText({ word, ...textProps }: Props): ReactNode {
  return (
    <AppText
      accessibilityLanguage="en"
      variant={word.length > MAX_DISPLAY_LENGTH ? 'screenTitle' : 'display'}
      align="center"
      numberOfLines={word.split(' ').length}
      adjustsFontSizeToFit
      {...textProps}
    >
      {word}
    </AppText>
  );
}
