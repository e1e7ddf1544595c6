import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { PurchaseOutcome } from '@/lib/services/billing/billing';
import { updateSettings } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  purchased: 'Ads removed. Thank you!',
  alreadyOwned: 'You already own this. Ads removed.',
  pending: 'Your payment is pending. Ads will go when it completes.',
  cancelled: 'Purchase cancelled.',
  failed: "The purchase didn't go through. Please try again.",
};

interface AdRemoval {
  price: string | undefined;
  purchase: UseMutationResult<PurchaseOutcome, Error, void>;
  restore: UseMutationResult<boolean, Error, void>;
}

export function useAdRemoval(): AdRemoval {
  const { billing } = useServices();
  const { data: price } = useQuery({
    queryKey: ['adRemovalPrice'],
    queryFn: () => billing.fetchPrice(),
  });

  const purchase = useMutation({
    mutationFn: () => billing.purchase(),
    onSuccess: (outcome) => {
      showToast(PURCHASE_MESSAGES[outcome]);
      if (outcome === 'purchased' || outcome === 'alreadyOwned')
        updateSettings({ adsRemoved: true });
    },
  });

  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (isOwned) => {
      showToast(
        isOwned ? 'Purchase restored. Ads removed.' : 'No purchase found for this store account.',
      );
      if (isOwned) updateSettings({ adsRemoved: true });
    },
    onError: () => showToast("Couldn't reach the store. Please try again."),
  });

  return { price, purchase, restore };
}
