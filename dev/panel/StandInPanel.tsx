import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, ModalSheet, SwitchRow } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PURCHASE_OUTCOMES } from '@/lib/services/billing/billing';
import { createThemedStyles, radii, spacingScale } from '@/theme';

import {
  PLAYER_SCENARIOS,
  type PlayerScenarioName,
  usePlayerScenarioName,
} from '../player/scenarios';
import { billing } from '../standIns/billing';
import { networkMonitor } from '../standIns/network';
import { MicrophoneControls } from './MicrophoneControls';
import { OutcomePicker } from './OutcomePicker';

/** A tab at the top of the window that opens the controls of every stand-in. */
export function StandInPanel(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const scenarioName = usePlayerScenarioName();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Stand-ins"
        hitSlop={spacingScale.md}
        style={[styles.tab, { top: insets.top }]}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="flask" size={9} color="textMuted" />
      </Pressable>
    );
  }
  return (
    <ModalSheet title="Stand-ins" onClose={() => setIsOpen(false)}>
      <SwitchRow
        icon="wifi"
        tone="grey"
        title="Offline"
        value={!isOnline}
        onChange={(isOffline) => networkMonitor.setOnline(!isOffline)}
      />
      <OutcomePicker
        label="Player, from the next video"
        outcomes={Object.keys(PLAYER_SCENARIOS) as PlayerScenarioName[]}
        initialOutcome={scenarioName}
        onChange={(name) => usePlayerScenarioName.setState(name)}
      />
      <OutcomePicker
        label="Purchase"
        outcomes={PURCHASE_OUTCOMES}
        initialOutcome={billing.outcome}
        onChange={(outcome) => Object.assign(billing, { outcome })}
      />
      <MicrophoneControls />
    </ModalSheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacingScale.lg,
    paddingVertical: 2,
    borderBottomLeftRadius: radii.small,
    borderBottomRightRadius: radii.small,
    backgroundColor: palette.inset,
  },
}));
