import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Linking, StyleSheet } from 'react-native';

import { Button, Card, ListRow } from '@/components/ui';
import { showToast } from '@/stores/toastStore';
import { MIN_TOUCH_SIZE, spacingScale } from '@/theme';

export interface FailureExplanation {
  icon: string;
  title: string;
  description: string;
  offersSettings?: boolean;
}

async function openSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showToast("Open your phone's settings and find Clipband.");
  }
}

export function MicrophoneFailure({ offersSettings, ...rowProps }: FailureExplanation): ReactNode {
  const { title } = rowProps;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Card style={styles.card}>
      <ListRow tone="orange" {...rowProps} />
      {offersSettings && (
        <Button
          variant="outline"
          label="Open settings"
          style={styles.button}
          onPress={() => void openSettings()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacingScale.md },
  button: { minHeight: MIN_TOUCH_SIZE },
});
