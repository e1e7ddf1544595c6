import type { ReactNode } from 'react';

import { AppText, Icon, Touchable } from '@/components/ui';
import type { Language } from '@/lib/api/types';
import { createThemedStyles, radii, spacingScale } from '@/theme';

interface Props {
  language: Language;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageOption({ language, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${language.name}, ${language.nativeName}`}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText variant="bodyStrong" style={styles.name}>
        {language.name}
      </AppText>
      <AppText color="textMuted" align="right" style={styles.name}>
        {language.nativeName}
      </AppText>
      {isSelected && <Icon name="check" size={16} color="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacingScale.md,
    minHeight: 52,
    marginHorizontal: spacingScale.lg,
    paddingHorizontal: spacingScale.md,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: palette.activeLine },
  name: { flexGrow: 1, flexShrink: 1 },
}));
