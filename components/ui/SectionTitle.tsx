import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  onSeeAll?: () => void;
}

export function SectionTitle({ title, onSeeAll }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <Button
          variant="text"
          label="See all"
          aria-label={`See all: ${title}`}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.lg,
  },
  title: { flex: 1 },
});
