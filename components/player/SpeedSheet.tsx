import type { ReactNode } from 'react';

import { BottomSheet, Button, ButtonRow, ScreenScrollView, SectionTitle } from '@/components/ui';

import { SpeedPicker } from './SpeedPicker';

export function SpeedSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <BottomSheet label="Playback speed" onClose={onClose}>
      <SectionTitle title="Speed" />
      <ScreenScrollView>
        <SpeedPicker />
      </ScreenScrollView>
      <ButtonRow>
        <Button variant="outline" label="Done" onPress={onClose} />
      </ButtonRow>
    </BottomSheet>
  );
}
