import type { ReactNode } from 'react';

import { AdSettings } from '@/components/settings/AdSettings';
import { EmptyState, ScreenContainer, ScreenHeader, ScreenScrollView } from '@/components/ui';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function RemoveAdsScreen({ navigation }: StackScreenProps<'RemoveAds'>): ReactNode {
  return (
    <ScreenContainer>
      <ScreenHeader title="Clipband without ads" onBack={navigation.goBack} />
      <ScreenScrollView>
        <EmptyState
          icon="wand-magic-sparkles"
          tone="purple"
          title="More room to study"
          message="Home, Browse and the Player show no banners, and you help us add new videos every day."
        />
        <AdSettings />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
