import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { spacingScale } from '@/theme';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacingScale.sm, paddingTop: spacingScale.xs },
  card: { paddingVertical: spacingScale.md },
});
