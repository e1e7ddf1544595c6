import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { useCatalogueRefresh } from '@/hooks/catalogue/useCatalogueRefresh';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacingScale } from '@/theme';

/** Says why a list shows cached videos only. */
export function ConnectionNotice({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const { refreshCatalogue, isRefreshing } = useCatalogueRefresh();
  if (isOnline && !hasFailed) return null;
  const cause = isOnline ? "Couldn't reach Clipband." : "You're offline.";
  return (
    <View style={styles.container}>
      <Notice icon="wifi" tone="grey" message={`${cause} Showing your saved list.`}>
        <Button variant="text" label="Retry" isBusy={isRefreshing} onPress={refreshCatalogue} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.xs },
});
