import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, LinearProgress } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countErrorTypes, ERROR_ADVICE, type ErrorType } from '@/lib/drills/errorTypes';
import { spacingScale } from '@/theme';

interface Props {
  /** Undefined while loading. */
  errorTypes: readonly ErrorType[] | undefined;
}

export function LostMarksCard({ errorTypes }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <View style={[styles.row, styles.header]}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          Where you lose marks
        </AppText>
        <Button
          variant="text"
          label="Practise"
          aria-label="Practise my mistakes"
          onPress={() => navigation.navigate('Mistakes')}
        />
      </View>
      {errorTypes?.length === 0 && (
        <AppText color="textMuted">
          Try the Listen drill on any video. Your most common mistakes will show here.
        </AppText>
      )}
      {errorTypes &&
        countErrorTypes(errorTypes).map(({ errorType, count }) => (
          <View
            key={errorType}
            accessible
            aria-label={`${ERROR_ADVICE[errorType].label}: ${count}`}
            style={styles.row}
          >
            <AppText style={styles.label}>{ERROR_ADVICE[errorType].label}</AppText>
            <View aria-hidden style={styles.bar}>
              <LinearProgress label="Share of mistakes" fraction={count / errorTypes.length} />
            </View>
            <AppText variant="caption" color="textMuted" align="right" style={styles.count}>
              {count}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  // The button's touch target reaches into the card's padding.
  header: { marginTop: -spacingScale.md, marginBottom: -spacingScale.sm },
  title: { flex: 1 },
  label: { flex: 5 },
  bar: { flex: 6 },
  count: { minWidth: spacingScale.xl },
});
