import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, maxFontScales, radii } from '@/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(choice.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: palette.inset },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - SEGMENT_INSET,
  },
  selected: { backgroundColor: palette.raised },
}));
