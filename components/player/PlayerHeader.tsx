import type { ReactNode } from 'react';

import { FavouriteButton } from '@/components/shared/FavouriteButton';
import { ScreenHeader } from '@/components/ui';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlayerHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { video } = usePlayerSession();
  return (
    <ScreenHeader title={video.title} onBack={navigation.goBack}>
      <FavouriteButton kind="video" refId={video.id} />
    </ScreenHeader>
  );
}
