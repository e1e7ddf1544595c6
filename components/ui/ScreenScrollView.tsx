import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacingScale } from '@/theme';

/** The scrolling body of a screen, with the page's margins and spacing. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.lg,
  },
});
