import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  maxFontScales,
  radii,
  spacingScale,
  usePalette,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  main: 'onAccent',
  outline: 'primary',
  danger: 'onDanger',
  text: 'primary',
} as const satisfies Record<string, ColorName>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: string;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'main',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const labelColor = LABEL_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.base,
        !isText && styles.box,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={isText ? 13 : 16} color={labelColor} />}
      <AppText
        variant={isText ? 'label' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
  box: {
    minHeight: 52,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xs,
    borderRadius: radii.control,
  },
  main: { backgroundColor: palette.accent },
  outline: { borderWidth: 2, borderColor: palette.primary },
  danger: { backgroundColor: palette.danger },
  text: { gap: spacingScale.xs + 2 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
