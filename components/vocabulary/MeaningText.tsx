import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui';
import { getWritingDirection } from '@/lib/vocabulary/meanings';
import type { TextVariant } from '@/theme';

const MAX_SHORT_LENGTH = 32;

interface Props extends Omit<AppTextProps, 'children'> {
  meaning: string;
  /** Replaces `variant` for a meaning as long as a definition. */
  longVariant?: TextVariant;
}

export function MeaningText({
  meaning,
  variant,
  longVariant,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <AppText
      variant={meaning.length > MAX_SHORT_LENGTH ? (longVariant ?? variant) : variant}
      align="center"
      style={[{ writingDirection: getWritingDirection(meaning) }, style]}
      {...textProps}
    >
      {meaning}
    </AppText>
  );
}
