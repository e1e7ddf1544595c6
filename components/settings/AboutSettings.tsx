import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { SettingsSection } from './SettingsSection';

export function AboutSettings(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <SettingsSection title="About">
      <ListRow
        icon="shield-halved"
        tone="blue"
        title="Terms, privacy and credits"
        onPress={() => navigation.navigate('Terms')}
      />
    </SettingsSection>
  );
}
