import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { maxFontScales, spacingScale } from '@/theme';

export function LineActions({ onTranslate }: { onTranslate: () => void }): ReactNode {
  const actions = [{ icon: 'language', label: 'Translate', onPress: onTranslate }];
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} style={styles.action} onPress={onPress}>
          <Icon name={icon} size={17} color="primary" />
          <AppText
            variant="captionStrong"
            color="primary"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacingScale.xs },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
