import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle, Skeleton } from '@/components/ui';
import { useVideoList } from '@/hooks/catalogue/useVideoList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalDate } from '@/hooks/useLocalDate';
import type { Category } from '@/lib/api/types';
import { selectNewestRow } from '@/lib/catalogue/newestRow';
import { capitalizeText } from '@/lib/text/format';

import { Carousel } from './Carousel';
import { VIDEO_CARD_WIDTH, VideoCard } from './VideoCard';

/** A category's videos or, without a category, the newest ones. */
export function VideoCarousel({ category }: { category?: Category }): ReactNode {
  const navigation = useAppNavigation();
  const localDate = useLocalDate();
  const { videos, isLoading } = useVideoList({ category });
  const row = category
    ? { title: capitalizeText(category), videos }
    : selectNewestRow(videos, localDate);

  if (isLoading) {
    return (
      <View>
        <SectionTitle title={row.title} />
        <Skeleton blockCount={2} blockWidth={VIDEO_CARD_WIDTH} blockHeight={170} />
      </View>
    );
  }
  return (
    <Carousel
      title={row.title}
      items={row.videos}
      renderCard={(video) => <VideoCard video={video} />}
      onSeeAll={() => navigation.navigate('Tabs', { screen: 'Browse', params: { category } })}
    />
  );
}
