import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useServices } from '@/hooks/useServices';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

/** Applies purchases and refunds that happen outside the app's own purchase flow. */
export function useOwnershipSync(): void {
  const { billing, networkMonitor } = useServices();
  const isInForeground = useIsInForeground();

  // A store failure rejects the mutation, which leaves `adsRemoved` as it is.
  const { mutate: syncOwnership } = useMutation({
    mutationFn: async () => {
      const { adsRemoved } = useSettingsStore.getState();
      const isOwned = await billing.isOwned();
      // Offline, the store's own cache may be empty, which is no evidence of a refund.
      const isConclusive = isOwned || networkMonitor.isOnline();
      if (isConclusive && isOwned !== adsRemoved) updateSettings({ adsRemoved: isOwned });
    },
  });

  useEffect(
    () => billing.subscribeToPurchase(() => updateSettings({ adsRemoved: true })),
    [billing],
  );
  useEffect(() => {
    if (isInForeground) syncOwnership();
  }, [isInForeground, syncOwnership]);
}
