import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Button, Card } from '@/components/ui';
import { usePlaybackState, usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import { updateSettings } from '@/stores/settingsStore';
import { spacingScale } from '@/theme';

export function HiddenSubtitles(): ReactNode {
  const { lines } = usePlayerSession();
  const lineIndex = usePlaybackState((state) => state.activeLineIndex ?? 0);
  const textStyle = useSubtitleTextStyle();
  const [revealedIndex, setRevealedIndex] = useState<number | null>(null);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <AppText variant="overline" color="textMuted">
          Line {lineIndex + 1} of {lines.length}
        </AppText>
        {revealedIndex === lineIndex ? (
          <AppText align="center" style={textStyle}>
            {lines[lineIndex]?.text}
          </AppText>
        ) : (
          <Button
            variant="outline"
            icon="eye"
            label="Reveal this line"
            onPress={() => setRevealedIndex(lineIndex)}
          />
        )}
      </Card>
      <Button
        variant="text"
        label="Show all subtitles"
        onPress={() => updateSettings({ hidesSubtitles: false })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacingScale.lg },
  card: { alignItems: 'center' },
});
