import type { ReactNode } from 'react';

import { AppText, type AppTextProps, Touchable } from '@/components/ui';
import { useTranslation } from '@/hooks/translation/useTranslation';
import { isRightToLeft } from '@/lib/translation/languages';
import { createThemedStyles, radii } from '@/theme';

interface Props extends Pick<AppTextProps, 'variant' | 'color' | 'onPress'> {
  text: string;
  languageCode: string;
}

export function TranslatedText({ text, languageCode, ...textProps }: Props): ReactNode {
  const styles = useStyles();
  const { data: translation, isError, refetch } = useTranslation(languageCode, text);

  if (translation !== undefined) {
    return (
      <AppText
        accessibilityLanguage={languageCode}
        style={isRightToLeft(languageCode) && styles.rightToLeft}
        {...textProps}
      >
        {translation}
      </AppText>
    );
  }
  if (isError) {
    return (
      <Touchable style={styles.retryButton} onPress={() => refetch()}>
        <AppText variant="label" color="danger">
          Translation unavailable, try again
        </AppText>
      </Touchable>
    );
  }
  // The invisible English text reserves about as much space as its translation needs.
  return (
    <AppText role="progressbar" aria-label="Translating" style={styles.placeholder} {...textProps}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((palette) => ({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  retryButton: { justifyContent: 'center' },
  placeholder: {
    alignSelf: 'flex-start',
    borderRadius: radii.small,
    color: palette.inset,
    backgroundColor: palette.inset,
  },
}));
