import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, radii, spacingScale, type Tone, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends PropsWithChildren {
  icon: string;
  tone: Tone;
  message: string;
}

/** An inline hint or warning. Children are its trailing action. */
export function Notice({ icon, tone, message, children }: Props): ReactNode {
  const { background, foreground } = usePalette().tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={[styles.message, { color: foreground }]}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacingScale.sm, fontSize: 13 },
});
