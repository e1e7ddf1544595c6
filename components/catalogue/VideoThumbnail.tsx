import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, LinearProgress } from '@/components/ui';
import { useWatchedFraction } from '@/hooks/progress/useWatchHistory';
import type { Video } from '@/lib/api/types';
import { formatBandRange, formatVideoDuration } from '@/lib/catalogue/labels';
import { createThemedStyles, maxFontScales, radii, spacingScale, usePalette } from '@/theme';

interface Props {
  video: Video;
  width: number;
}

export function VideoThumbnail({ video, width }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const watchedFraction = useWatchedFraction(video.id);
  return (
    <View style={[styles.frame, { width }]}>
      <Image
        source={video.thumbnailUrl}
        recyclingKey={video.id}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={['transparent', palette.mediaScrim]} style={styles.overlay}>
        <Badge label={formatBandRange(video)} tone="blue" />
        <AppText
          variant="captionStrong"
          color="onMedia"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.duration}
        >
          {formatVideoDuration(video)}
        </AppText>
        {watchedFraction > 0 && (
          <View style={styles.progress}>
            <LinearProgress label="Watched" fraction={watchedFraction} height={4} />
          </View>
        )}
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    aspectRatio: 16 / 9,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  duration: {
    marginLeft: 'auto',
    overflow: 'hidden',
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: palette.mediaScrim,
  },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  overlay: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: 2,
    paddingTop: spacingScale.lg,
    padding: 6,
  },
}));
