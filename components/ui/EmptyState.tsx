import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface Props extends PropsWithChildren {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
}

/** Explains why there is no content. Children are the actions that the learner can take. */
export function EmptyState({ icon, tone = 'blue', title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.lg,
  },
  text: { gap: spacingScale.xs },
});
