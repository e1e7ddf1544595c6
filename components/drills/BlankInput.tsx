import { type ReactNode, type Ref, use, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { useSettingsStore } from '@/stores/settingsStore';
import {
  createThemedStyles,
  fontFamilies,
  maxFontScales,
  MIN_TOUCH_SIZE,
  radii,
  spacingScale,
  subtitleSizes,
} from '@/theme';

import { ANSWER_INPUT_PROPS } from './answerInputProps';
import { FocusedInputContext } from './ExerciseScrollView';

const MAX_ANSWER_LENGTH = 120;
const MIN_WIDTH_IN_CHARACTERS = 10;
const CHARACTER_WIDTH_EM = 0.6;

export type BlankInputHandle = Pick<TextInput, 'focus'>;

interface Props extends Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing' | 'returnKeyType'> {
  label: string;
  value: string;
  ref?: Ref<BlankInputHandle>;
}

/** Its width follows the typed text alone, so it never reveals the answer's length. */
export function BlankInput({ label, value, ref, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { fontSize } = useSettingsStore((settings) => subtitleSizes[settings.fontSize]);
  const setFocusedInput = use(FocusedInputContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const characterWidth = fontSize * Math.min(fontScale, maxFontScales.body) * CHARACTER_WIDTH_EM;
  const width = characterWidth * Math.max(MIN_WIDTH_IN_CHARACTERS, value.length + 2);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedInput?.(hasFocus ? inputRef.current : null);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      value={value}
      maxLength={MAX_ANSWER_LENGTH}
      maxFontSizeMultiplier={maxFontScales.body}
      submitBehavior="submit"
      style={[styles.input, isFocused && styles.focused, { fontSize, width }]}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      {...ANSWER_INPUT_PROPS}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: 0,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fontFamilies.semiBold,
  },
  focused: { borderColor: palette.primary, outlineColor: palette.primary },
}));
