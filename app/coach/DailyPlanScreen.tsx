import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredVideoRow } from '@/components/catalogue/StoredVideoRow';
import { ChecklistRow } from '@/components/coach/ChecklistRow';
import { PlanSummaryCard } from '@/components/coach/PlanSummaryCard';
import {
  Button,
  ButtonRow,
  EmptyState,
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
  SectionTitle,
  Skeleton,
} from '@/components/ui';
import { useChecklist } from '@/hooks/coach/useChecklist';
import { isItemDone } from '@/lib/coach/checklist';
import { getTotalSeconds, type PlanItem } from '@/lib/coach/dailyPlan';
import type { StackScreenProps } from '@/lib/navigation/routes';
import { formatCount } from '@/lib/text/format';
import { spacingScale } from '@/theme';

export function DailyPlanScreen({ navigation }: StackScreenProps<'DailyPlan'>): ReactNode {
  const checklist = useChecklist();
  const { items, videoId, isLoading } = checklist;
  const nextItem = items.find((item) => !isItemDone(item));
  const minuteCount = Math.ceil(getTotalSeconds(items) / 60);

  function openItem({ kind }: PlanItem): void {
    if (kind === 'review' || videoId === undefined)
      return navigation.navigate('Game', { kind: 'flashcards' });
    navigation.navigate('Player', {
      videoId,
      activity:
        kind === 'drill'
          ? { type: 'drill', kind: 'listen' }
          : { type: 'study', startsPlaying: kind === 'watch' },
    });
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Today's practice" onBack={navigation.goBack} />
      {isLoading && <Skeleton />}
      {!isLoading && items.length === 0 && (
        <EmptyState
          icon="calendar-check"
          title="No plan yet"
          message="Your plan appears once videos have loaded. Check your connection."
        />
      )}
      {items.length > 0 && (
        <ScreenScrollView>
          <PlanSummaryCard
            title={
              nextItem
                ? `About ${formatCount(minuteCount, 'minute')}`
                : 'All done. See you tomorrow!'
            }
            checklist={checklist}
          >
            <Button
              variant="text"
              label="Edit goal"
              onPress={() => navigation.navigate('StudyGoal')}
            />
          </PlanSummaryCard>
          {items.map((item) => (
            <ChecklistRow key={item.kind} item={item} onPress={() => openItem(item)} />
          ))}
          {videoId !== undefined && (
            <View style={styles.fullWidth}>
              <SectionTitle title="Today's video" />
              <StoredVideoRow videoId={videoId} />
            </View>
          )}
        </ScreenScrollView>
      )}
      {nextItem && (
        <ButtonRow>
          <Button label="Start the next step" onPress={() => openItem(nextItem)} />
        </ButtonRow>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacingScale.lg },
});
