import type { ReactNode } from 'react';

import { Card, ListRow, ScreenScrollView } from '@/components/ui';
import { useOpenDrill } from '@/hooks/drills/useOpenDrill';

import { DRILL_CHOICES } from './drillChoices';

export function PractiseTab(): ReactNode {
  const openDrill = useOpenDrill();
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
            onPress={() => openDrill(kind, 0)}
          />
        ))}
      </Card>
    </ScreenScrollView>
  );
}
