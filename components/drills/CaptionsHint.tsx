import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

export function dismissCaptionsHint(): void {
  if (!useSettingsStore.getState().hasSeenCaptionsHint) {
    updateSettings({ hasSeenCaptionsHint: true });
  }
}

/** The video host offers no command that turns its captions off. */
export function CaptionsHint(): ReactNode {
  const hasSeenCaptionsHint = useSettingsStore((settings) => settings.hasSeenCaptionsHint);
  if (hasSeenCaptionsHint) return null;
  return (
    <Notice
      icon="closed-captioning"
      tone="purple"
      message="Turn off the video's own captions (CC). They show the answers."
    >
      <Button variant="text" label="Got it" onPress={dismissCaptionsHint} />
    </Notice>
  );
}
