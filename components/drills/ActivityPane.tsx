import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';

interface Props extends PropsWithChildren {
  /** Hides the content from screen readers while a sheet is over it. */
  isCovered: boolean;
  onClose: () => void;
}

/** Holds a drill or a test under the video. Android's Back button closes it. */
export function ActivityPane({ isCovered, onClose, children }: Props): ReactNode {
  useBackHandler(onClose);
  return (
    <SafeAreaView aria-hidden={isCovered} edges={['bottom']} style={styles.pane}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
