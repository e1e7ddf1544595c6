import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ButtonRow } from './ButtonRow';
import { ScreenScrollView } from './ScreenScrollView';

interface Props extends PropsWithChildren {
  submitButton: ReactNode;
}

/** Scrolling fields with a button that stays above the keyboard. */
export function FormContainer({ submitButton, children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ButtonRow>{submitButton}</ButtonRow>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
