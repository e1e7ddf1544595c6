import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toastStore';
import { createThemedStyles, maxFontScales, radii, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="alert"
      style={[styles.toast, !action && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText
        variant="label"
        color="onInverse"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: spacingScale.lg,
    right: spacingScale.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    borderRadius: radii.control,
    backgroundColor: palette.inverse,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacingScale.md },
  action: { justifyContent: 'center' },
}));
