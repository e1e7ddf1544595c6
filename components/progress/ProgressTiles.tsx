import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatTile } from '@/components/ui';
import { useStreakDayCount } from '@/hooks/coach/usePracticeDays';
import type { ProgressSummary } from '@/hooks/progress/useProgressSummary';
import { spacingScale } from '@/theme';

function formatAccuracy(accuracy: number | null = null): string {
  return accuracy === null ? '–' : `${Math.round(accuracy * 100)}%`;
}

export function ProgressTiles({ summary }: { summary: ProgressSummary | undefined }): ReactNode {
  const streakDayCount = useStreakDayCount();
  return (
    <View style={styles.row}>
      <StatTile label="Day streak" tone="orange" value={String(streakDayCount)} />
      <StatTile label="Listening" tone="blue" value={formatAccuracy(summary?.listeningAccuracy)} />
      <StatTile label="Speaking" tone="green" value={formatAccuracy(summary?.speakingAccuracy)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm },
});
