import type { ReactNode } from 'react';

import { Card, ListRow, ScreenContainer, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function MeScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenContainer hasBottomBar>
      <ScreenHeader title="Me" />
      <ScreenScrollView>
        <Card>
          <ListRow
            icon="note-sticky"
            tone="blue"
            title="Notes"
            onPress={() => navigation.navigate('Notes')}
          />
          <ListRow
            icon="microphone"
            tone="orange"
            title="Recordings"
            onPress={() => navigation.navigate('Recordings')}
          />
          <ListRow
            icon="clock-rotate-left"
            tone="green"
            title="History"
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
