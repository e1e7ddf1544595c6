import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Holds the header, the video, the drill switch, one row of blanks and the buttons. */
const MIN_FULL_LAYOUT_HEIGHT = 440;

/** True while the keyboard, or another app in split screen, takes part of the screen. */
export function useHasLimitedHeight(): boolean {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useWindowDimensions();
  return isKeyboardVisible || height < MIN_FULL_LAYOUT_HEIGHT;
}
