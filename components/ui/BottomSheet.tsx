import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackHandler } from '@/hooks/useBackHandler';
import { createThemedStyles, radii, spacingScale } from '@/theme';

const SLIDE_TIMING = { duration: 180 };
/** The sheet slides in over this distance, and a longer drag dismisses it. */
const SLIDE_DISTANCE = 60;

interface Props extends PropsWithChildren {
  label: string;
  isFullHeight?: boolean;
  onClose: () => void;
}

/** Covers its parent view only, so a sheet under the video leaves the video visible. */
export function BottomSheet({ label, isFullHeight = false, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      'worklet';
      if (event.translationY > SLIDE_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useBackHandler(onClose);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onClose}
      style={styles.backdrop}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Animated.View
        style={[
          styles.sheet,
          isFullHeight ? styles.fullHeight : styles.contentHeight,
          { paddingBottom: insets.bottom + spacingScale.sm },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: palette.backdrop,
  },
  fullHeight: { flex: 1 },
  contentHeight: { maxHeight: '90%' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  handleArea: { alignItems: 'center', paddingTop: spacingScale.sm, paddingBottom: spacingScale.md },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: palette.outline },
}));
