import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useStreakDayCount } from '@/hooks/coach/usePracticeDays';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/lib/text/format';
import { createThemedStyles, maxFontScales, radii, spacingScale } from '@/theme';

export function StreakCounter(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dayCount = useStreakDayCount();
  return (
    <Touchable
      aria-label={`Streak: ${formatCount(dayCount, 'day')}`}
      style={styles.target}
      onPress={() => navigation.navigate('Tabs', { screen: 'Me' })}
    >
      <View style={styles.badge}>
        <Icon name="fire" size={14} tone="orange" />
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.count}
        >
          {dayCount}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { justifyContent: 'center', marginRight: spacingScale.md },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: palette.tones.orange.background,
  },
  count: { color: palette.tones.orange.foreground },
}));
