import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, maxFontScales, radii, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: string;
}

export function Chip({
  label,
  isSelected = false,
  trailingIcon,
  style,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={12} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacingScale.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
