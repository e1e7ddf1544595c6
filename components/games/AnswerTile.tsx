import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Touchable, type TouchableProps } from '@/components/ui';
import { createThemedStyles, radii, spacingScale } from '@/theme';

export type AnswerTileState = 'idle' | 'selected' | 'correct' | 'incorrect';

interface Props extends PropsWithChildren<Omit<TouchableProps, 'children'>> {
  label: string;
  state: AnswerTileState;
}

export function AnswerTile({ label, state, style, children, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  const isGraded = state === 'correct' || state === 'incorrect';
  return (
    <Touchable
      aria-label={isGraded ? `${label}, ${state}` : label}
      aria-selected={state === 'selected'}
      style={[styles.tile, styles[state], style]}
      {...touchableProps}
    >
      {children}
      <View style={styles.mark}>
        {state === 'correct' && <Icon name="circle-check" size={14} tone="green" />}
        {state === 'incorrect' && <Icon name="circle-xmark" size={14} tone="red" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 56,
    padding: spacingScale.sm,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  idle: { borderColor: palette.border, backgroundColor: palette.card },
  selected: { borderColor: palette.primary, backgroundColor: palette.activeLine },
  correct: { borderColor: palette.success, backgroundColor: palette.tones.green.background },
  incorrect: { borderColor: palette.danger, backgroundColor: palette.tones.red.background },
  mark: { position: 'absolute', top: spacingScale.xs, right: spacingScale.xs },
}));
