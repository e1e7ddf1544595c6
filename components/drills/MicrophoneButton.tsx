import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Touchable, type TouchableProps } from '@/components/ui';
import { createThemedStyles, maxFontScales, radii, spacingScale } from '@/theme';

/** Below this window height, the caption moves beside the button to leave room for the result. */
const MIN_STACKED_HEIGHT = 760;
/** A thumb drifts while its owner speaks. */
const PRESS_RETENTION_OFFSET = 120;

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  caption: string;
  icon: string;
  tone: 'blue' | 'red';
}

export function MicrophoneButton({
  label,
  caption,
  icon,
  tone,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  const size = isStacked ? 84 : 56;
  return (
    <Touchable
      aria-label={label}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.button, isStacked ? styles.stacked : styles.inline]}
      {...touchableProps}
    >
      <View style={[styles.circle, styles[tone], { width: size, height: size }]}>
        <Icon name={icon} size={size / 3} color={tone === 'blue' ? 'onPrimary' : 'onDanger'} />
      </View>
      <AppText
        selectable={false}
        variant={isStacked ? 'caption' : 'label'}
        color="textMuted"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The fixed width keeps the button under the thumb when its caption changes.
  button: {
    width: 280,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingTop: spacingScale.xs,
  },
  stacked: { paddingBottom: spacingScale.md },
  inline: { flexDirection: 'row', justifyContent: 'center', gap: spacingScale.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 6,
  },
  blue: { borderColor: palette.tones.blue.background, backgroundColor: palette.primary },
  red: { borderColor: palette.tones.red.background, backgroundColor: palette.danger },
  caption: { flexShrink: 1 },
}));
