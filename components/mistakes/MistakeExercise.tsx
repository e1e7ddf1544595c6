import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListenExercise } from '@/components/drills/ListenExercise';
import { AppText, Badge, LinearProgress } from '@/components/ui';
import { useHasLimitedHeight } from '@/hooks/drills/useHasLimitedHeight';
import type { MistakeSession } from '@/hooks/mistakes/useMistakeSession';
import type { MistakeItem } from '@/lib/mistakes/selectMistakeSet';
import { maxFontScales, spacingScale } from '@/theme';

interface Props {
  item: MistakeItem;
  session: MistakeSession;
}

/** One line of a set, under its position and the reason why it was selected. */
export function MistakeExercise({ item, session }: Props): ReactNode {
  const { line, blanks, wasMissed } = item;
  const { itemIndex, itemCount, addScore, openNextItem } = session;
  const hasLimitedHeight = useHasLimitedHeight();
  return (
    <>
      {!hasLimitedHeight && (
        <View style={styles.progress}>
          <View style={styles.labels}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.position}
            >
              Line {itemIndex + 1} of {itemCount}
            </AppText>
            <Badge
              tone={wasMissed ? 'orange' : 'green'}
              label={wasMissed ? 'Missed before' : 'New line'}
            />
          </View>
          <LinearProgress
            label="Progress through the set"
            fraction={itemIndex / itemCount}
            height={4}
          />
        </View>
      )}
      <ListenExercise
        key={itemIndex}
        line={line}
        presetBlanks={blanks}
        onScore={addScore}
        onNext={openNextItem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacingScale.xs },
  position: { flexGrow: 1 },
});
