import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useSpeakText } from '@/hooks/useSpeakText';
import { createThemedStyles, radii } from '@/theme';

interface Props {
  text: string;
  /** Replaces the default name where the word itself would reveal an answer. */
  label?: string;
}

export function SpeakerButton({ text, label }: Props): ReactNode {
  const styles = useStyles();
  const speakText = useSpeakText();
  return (
    <IconButton
      icon="volume-high"
      label={label ?? `Hear ${text}`}
      color="primary"
      style={styles.button}
      onPress={() => speakText(text)}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    backgroundColor: palette.tones.blue.background,
  },
}));
