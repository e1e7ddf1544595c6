import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRILL_CHOICES } from '@/components/drills/drillChoices';
import { AppText, Icon, Touchable } from '@/components/ui';
import { useOpenDrill } from '@/hooks/drills/useOpenDrill';
import { maxFontScales, spacingScale } from '@/theme';

interface Props {
  lineIndex: number;
  onTranslate: () => void;
}

export function LineActions({ lineIndex, onTranslate }: Props): ReactNode {
  const openDrill = useOpenDrill();
  const actions = [
    { icon: 'language', label: 'Translate', onPress: onTranslate },
    ...DRILL_CHOICES.map(({ value: kind, icon, label }) => ({
      icon,
      label,
      onPress: () => openDrill(kind, lineIndex),
    })),
  ];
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
