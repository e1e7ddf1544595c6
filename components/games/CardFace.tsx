import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/ui';
import { createThemedStyles, radii, spacingScale } from '@/theme';

const FLIP_TIMING = { duration: 280 };

interface Props extends PropsWithChildren {
  side: 'front' | 'back';
  isVisible: boolean;
  onFlip: () => void;
}

/** One side of a flashcard. Both sides fill their parent and rotate together. */
export function CardFace({ side, isVisible, onFlip, children }: Props): ReactNode {
  const styles = useStyles();
  const hiddenDegrees = side === 'front' ? 180 : -180;
  const degrees = useDerivedValue(() => withTiming(isVisible ? 0 : hiddenDegrees, FLIP_TIMING));
  const rotationStyle = useAnimatedStyle(() => ({
    // `backfaceVisibility` does not reliably hide the content of a nested scroll view.
    opacity: Math.abs(degrees.get()) < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${degrees.get()}deg` }],
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.face, !isVisible && styles.hidden, rotationStyle]}
    >
      <ScrollView contentContainerStyle={styles.scrollContent}>
        {/* As one accessible element, the face would hide its buttons from screen readers. */}
        <Touchable accessible={false} role="none" style={styles.content} onPress={onFlip}>
          {children}
        </Touchable>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  face: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  hidden: { pointerEvents: 'none' },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    padding: spacingScale.lg,
  },
}));
