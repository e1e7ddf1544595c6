import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { spacingScale } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { SectionTitle } from './SectionTitle';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A titled sheet over the whole window, tab bar included. Not for screens that show the video. */
export function ModalSheet({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet label={title} onClose={onClose}>
          <SectionTitle title={title} />
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.lg,
  },
});
