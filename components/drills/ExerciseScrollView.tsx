import { createContext, type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { spacingScale } from '@/theme';

/** An input reports itself on focus, and null on blur. */
export const FocusedInputContext = createContext<((input: TextInput | null) => void) | null>(null);

/** Keeps the focused blank in the middle of the view, also when the keyboard shrinks the view. */
export function ExerciseScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const margin = Math.max(0, viewportHeightRef.current - height) / 2;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - margin) });
    });
  }

  function setFocusedInput(input: TextInput | null): void {
    focusedInputRef.current = input;
    scrollToFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
});
