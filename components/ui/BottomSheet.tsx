import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackHandler } from '@/hooks/useBackHandler';
import { createThemedStyles, radii, spacingScale } from '@/theme';

const ENTER_DURATION_MS = 160;
const DISMISS_DISTANCE = 60;

interface Props extends PropsWithChildren {
  label: string;
  isFullHeight?: boolean;
  onClose: () => void;
}

/** Covers its parent view only, so a sheet under the video leaves the video visible. */
export function BottomSheet({ label, isFullHeight = false, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });
  useBackHandler(onClose);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable role="button" aria-label="Dismiss" style={styles.backdrop} onPress={onClose} />
      </Animated.View>
      <Animated.View
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={isFullHeight ? styles.fullHeight : styles.contentHeight}
      >
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + spacingScale.sm }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'auto',
  },
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  fullHeight: { flex: 1 },
  contentHeight: { maxHeight: '90%' },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  handleArea: { alignItems: 'center', paddingTop: spacingScale.sm, paddingBottom: spacingScale.md },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: palette.outline },
}));
