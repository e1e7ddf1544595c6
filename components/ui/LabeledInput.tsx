import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { removeNulCharacters } from '@/lib/text/sanitize';
import {
  createThemedStyles,
  maxFontScales,
  radii,
  spacingScale,
  textStyles,
  usePalette,
} from '@/theme';

import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function LabeledInput({
  label,
  onChangeText,
  errorMessage,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="overline" color="textMuted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textMuted}
        maxFontSizeMultiplier={maxFontScales.body}
        onChangeText={(text) => onChangeText(removeNulCharacters(text))}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: spacingScale.xs },
  input: {
    minHeight: 48,
    padding: spacingScale.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: textStyles.subtitle.fontFamily,
    fontSize: textStyles.subtitle.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
}));
