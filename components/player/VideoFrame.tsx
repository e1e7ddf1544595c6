import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/theme';

/** The smallest player that the video host allows. */
const MIN_HEIGHT = 200;
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

export function VideoFrame({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const palette = usePalette();
  const fittedHeight = Math.min((width * 9) / 16, height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View
      style={{
        height: Math.max(MIN_HEIGHT, Math.round(fittedHeight)),
        backgroundColor: palette.media,
      }}
    >
      {children}
    </View>
  );
}
