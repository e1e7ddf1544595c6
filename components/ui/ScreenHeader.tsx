import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props extends PropsWithChildren {
  title: string;
  onBack?: () => void;
  /** Shows a cross instead of a back arrow, for drills and games. */
  onClose?: () => void;
}

/** Children are the trailing actions. */
export function ScreenHeader({ title, onBack, onClose, children }: Props): ReactNode {
  const isRoot = !onBack && !onClose;
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="xmark" label="Close" onPress={onClose} />}
      <AppText
        role="heading"
        variant={isRoot ? 'screenTitle' : 'headerTitle'}
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={[styles.title, isRoot && styles.rootTitle]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacingScale.xs,
  },
  title: { flex: 1 },
  rootTitle: { paddingLeft: spacingScale.md },
});
