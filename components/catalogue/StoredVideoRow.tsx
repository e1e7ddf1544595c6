import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui';
import { useVideo } from '@/hooks/catalogue/useVideo';
import { isNotFoundError } from '@/lib/api/client';

import { MissingItemCard } from './MissingItemCard';
import { VideoRow, type VideoRowProps } from './VideoRow';

interface Props extends Omit<VideoRowProps, 'video' | 'isUnavailable'> {
  videoId: string;
}

/** The row of a video that the learner's data refers to by id. */
export function StoredVideoRow({ videoId, caption, ...touchableProps }: Props): ReactNode {
  const { data: video, error, isPending, refetch } = useVideo(videoId);
  if (video)
    return (
      <VideoRow
        video={video}
        isUnavailable={video.isUnavailable}
        caption={caption}
        {...touchableProps}
      />
    );
  if (isPending) return <Skeleton blockCount={1} />;
  return (
    <MissingItemCard
      title="Video"
      isRemoved={isNotFoundError(error)}
      onPress={() => void refetch()}
      {...touchableProps}
    />
  );
}
