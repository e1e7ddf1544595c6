import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { formatDuration } from '@/lib/text/format';

/** A playable time, followed by the children as a caption. */
export function VideoMoment({
  timeMs,
  children,
}: PropsWithChildren<{ timeMs: number | null }>): ReactNode {
  return (
    <View style={styles.row}>
      {timeMs !== null && (
        <>
          <Icon name="play" size={10} color="primary" />
          <AppText variant="captionStrong" color="primary">
            {formatDuration(timeMs)}
          </AppText>
        </>
      )}
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flexShrink: 1 },
});
