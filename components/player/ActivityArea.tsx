import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { setConfirmationTopOffset } from '@/stores/confirmationStore';

/** The space from the video to the window's bottom edge. Sheets and confirmations stay inside it. */
export function ActivityArea({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [topOffset, setTopOffset] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setConfirmationTopOffset(topOffset);
    return () => setConfirmationTopOffset(0);
  }, [isFocused, topOffset]);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setTopOffset(nativeEvent.layout.y)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
