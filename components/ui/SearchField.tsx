import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { removeNulCharacters } from '@/lib/text/sanitize';
import {
  createThemedStyles,
  maxFontScales,
  MIN_TOUCH_SIZE,
  radii,
  spacingScale,
  textStyles,
  usePalette,
} from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        value={value}
        onChangeText={(text) => onChangeText(removeNulCharacters(text))}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={maxFontScales.body}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnifying-glass" size={15} color="textMuted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="xmark"
          label="Clear search"
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    justifyContent: 'center',
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.sm,
  },
  input: {
    minHeight: 48,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  icon: { position: 'absolute', left: spacingScale.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
