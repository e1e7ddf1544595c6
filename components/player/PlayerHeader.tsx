import type { ReactNode } from 'react';

import { FavouriteButton } from '@/components/shared/FavouriteButton';
import { IconButton, ScreenHeader } from '@/components/ui';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlayerHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { video, controller } = usePlayerSession();
  return (
    <ScreenHeader title={video.title} onBack={navigation.goBack}>
      <IconButton
        icon="note-sticky"
        isOutlined
        label="Notes"
        onPress={() =>
          navigation.navigate('Notes', { videoId: video.id, timestampMs: controller.getTimeMs() })
        }
      />
      <FavouriteButton kind="video" refId={video.id} />
    </ScreenHeader>
  );
}
