import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpeakerButton } from '@/components/shared/SpeakerButton';
import { AppText, Card } from '@/components/ui';
import { spacingScale } from '@/theme';

interface Props extends PropsWithChildren {
  instruction: string;
  spokenWord: string;
}

export function PromptCard({ instruction, spokenWord, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textMuted" align="center">
        {instruction}
      </AppText>
      {children}
      <SpeakerButton text={spokenWord} label="Hear the word" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacingScale.md,
  },
});
