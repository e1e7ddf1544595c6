import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { usePracticeDays } from '@/hooks/coach/usePracticeDays';
import { useLocalDate } from '@/hooks/useLocalDate';
import { listWeekTotals } from '@/lib/coach/practiceDay';
import { formatCount } from '@/lib/text/format';
import { createThemedStyles, spacingScale } from '@/theme';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MAX_BAR_HEIGHT = 72;

export function WeeklyChart(): ReactNode {
  const styles = useStyles();
  const today = useLocalDate();
  const days = listWeekTotals(usePracticeDays(), today);
  const lineCounts = days.map((day) => day.lineCount);
  const maxLineCount = Math.max(1, ...lineCounts);

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          Lines practised
        </AppText>
        <AppText variant="caption" color="textMuted">
          {lineCounts.reduce((sum, count) => sum + count)} this week
        </AppText>
      </View>
      <View style={styles.columns}>
        {days.map(({ localDate, lineCount }) => {
          const weekday = WEEKDAY_NAMES[parseISO(localDate).getDay()];
          return (
            <View
              key={localDate}
              accessible
              role="img"
              aria-label={`${weekday}: ${formatCount(lineCount, 'line')}`}
              style={styles.column}
            >
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    localDate === today && styles.todayBar,
                    { height: (MAX_BAR_HEIGHT * lineCount) / maxLineCount },
                  ]}
                />
              </View>
              <AppText variant="caption" color="textMuted" align="center">
                {weekday?.charAt(0)}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  columns: { flexDirection: 'row', gap: spacingScale.md },
  column: { flex: 1, gap: spacingScale.xs },
  track: {
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 6,
    backgroundColor: palette.page,
  },
  bar: { borderRadius: 6, backgroundColor: palette.primary },
  todayBar: { backgroundColor: palette.accent },
}));
