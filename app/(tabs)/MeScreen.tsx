import type { ReactNode } from 'react';

import { LostMarksCard } from '@/components/progress/LostMarksCard';
import { ProgressTiles } from '@/components/progress/ProgressTiles';
import { WeeklyChart } from '@/components/progress/WeeklyChart';
import {
  Button,
  Card,
  ListRow,
  Notice,
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { useProgressSummary } from '@/hooks/progress/useProgressSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/lib/text/format';

export function MeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { data: summary, isError, refetch } = useProgressSummary();
  const counts = summary?.counts ?? undefined;
  return (
    <ScreenContainer hasBottomBar>
      <ScreenHeader title="Me" />
      <ScreenScrollView>
        {isError && (
          <Notice icon="triangle-exclamation" tone="orange" message="Couldn't load your progress.">
            <Button variant="text" label="Retry" onPress={() => void refetch()} />
          </Notice>
        )}
        <ProgressTiles summary={summary} />
        <WeeklyChart />
        <LostMarksCard errorTypes={summary?.errorTypes} />
        <Card>
          <ListRow
            icon="note-sticky"
            tone="blue"
            title="Notes"
            description={counts && formatCount(counts.noteCount, 'note')}
            onPress={() => navigation.navigate('Notes')}
          />
          <ListRow
            icon="microphone"
            tone="orange"
            title="Recordings"
            description={counts && `${counts.recordingCount} saved`}
            onPress={() => navigation.navigate('Recordings')}
          />
          <ListRow
            icon="clock-rotate-left"
            tone="green"
            title="History"
            description={counts && formatCount(counts.watchedVideoCount, 'video')}
            onPress={() => navigation.navigate('History')}
          />
          <ListRow
            icon="gear"
            tone="purple"
            title="Settings"
            description="Language, text size, ads, backup"
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
