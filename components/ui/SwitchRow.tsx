import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'onPress' | 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <ListRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        thumbColor={palette.onMedia}
        trackColor={{ false: palette.outline, true: palette.primary }}
      />
    </ListRow>
  );
}
