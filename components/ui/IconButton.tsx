import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: string;
  label: string;
  color?: ColorName;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isOutlined,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={19} color={color} isOutlined={isOutlined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
