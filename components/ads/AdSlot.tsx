import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settingsStore';
import { createThemedStyles, spacingScale } from '@/theme';

/** Labels the `AdBanner` and fixes its height, so that a banner never shifts the layout. */
export function AdSlot(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { AdBanner } = useServices();
  const adsRemoved = useSettingsStore((settings) => settings.adsRemoved);
  if (adsRemoved) return null;
  return (
    <View style={styles.slot}>
      <Badge label="Ad" tone="blue" />
      <View style={styles.banner}>
        <AdBanner />
      </View>
      <Button variant="text" label="Remove ads" onPress={() => navigation.navigate('RemoveAds')} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    height: 48,
    paddingHorizontal: spacingScale.lg,
    backgroundColor: palette.inset,
  },
  banner: { flex: 1 },
}));
