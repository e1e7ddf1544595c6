import type { ReactNode } from 'react';

import { ListeningTestRow } from '@/components/listeningTest/ListeningTestRow';
import { Card, ListRow, ScreenScrollView } from '@/components/ui';
import { useOpenActivity } from '@/hooks/drills/useOpenActivity';

import { DRILL_CHOICES } from './drillChoices';

export function PractiseTab(): ReactNode {
  const openActivity = useOpenActivity();
  return (
    <ScreenScrollView>
      <Card>
        {DRILL_CHOICES.map(({ value: kind, icon, tone, title, description }) => (
          <ListRow
            key={kind}
            icon={icon}
            tone={tone}
            title={title}
            description={description}
            onPress={() => openActivity({ type: 'drill', kind, lineIndex: 0 })}
          />
        ))}
        <ListeningTestRow />
        <ListRow
          icon="bullseye"
          tone="red"
          title="Practise my mistakes"
          description="Lines you missed here, and more like them"
          onPress={() => openActivity({ type: 'mistakes' })}
        />
      </Card>
    </ScreenScrollView>
  );
}
