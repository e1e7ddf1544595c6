import { Platform, type TextInputProps } from 'react-native';

/** Stops the keyboard from spelling for the learner, or composing `test` into Vietnamese `tét`. */
export const ANSWER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
} as const satisfies TextInputProps;
