import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Touchable, type TouchableProps } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Video } from '@/lib/api/types';
import { formatVideoAccessibilityLabel, formatVideoSummary } from '@/lib/catalogue/labels';
import { createThemedStyles, spacingScale } from '@/theme';

import { VideoThumbnail } from './VideoThumbnail';

const THUMBNAIL_WIDTH = 144;
const UNAVAILABLE_LABEL = 'No longer available';

export interface VideoRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  video: Video;
  isUnavailable?: boolean;
  /** Replaces the subject and pace. */
  caption?: string;
}

export function VideoRow({
  video,
  isUnavailable = false,
  caption,
  ...touchableProps
}: VideoRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={
        isUnavailable
          ? `${video.title}, ${UNAVAILABLE_LABEL}`
          : formatVideoAccessibilityLabel(video)
      }
      style={styles.row}
      onPress={() => navigation.navigate('Player', { videoId: video.id })}
      {...touchableProps}
    >
      <View style={isUnavailable && styles.unavailable}>
        <VideoThumbnail video={video} width={THUMBNAIL_WIDTH} />
      </View>
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isUnavailable ? 'textMuted' : 'text'}
          numberOfLines={3}
        >
          {video.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {isUnavailable ? UNAVAILABLE_LABEL : (caption ?? formatVideoSummary(video))}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: 6,
    backgroundColor: palette.page,
  },
  text: { flex: 1, gap: spacingScale.xs },
  unavailable: { opacity: 0.35 },
}));
