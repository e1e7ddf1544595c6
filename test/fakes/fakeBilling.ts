import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, PurchaseOutcome } from '@/lib/services/billing/billing';

/** Ownership outlives the app, as it does in a real store. */
const OWNERSHIP_KEY = 'fakeBilling.isOwned';

export class FakeBilling implements Billing {
  /** `failed` also makes ownership queries fail. */
  outcome: PurchaseOutcome = 'purchased';
  private onPurchased: (() => void) | undefined;

  async purchase(): Promise<PurchaseOutcome> {
    if (this.outcome === 'purchased' || this.outcome === 'alreadyOwned') await this.setOwned(true);
    return this.outcome;
  }

  restore(): Promise<boolean> {
    return this.isOwned();
  }

  async isOwned(): Promise<boolean> {
    if (this.outcome === 'failed') throw new Error('the store is unreachable');
    return (await AsyncStorage.getItem(OWNERSHIP_KEY)) === 'true';
  }

  async fetchPrice(): Promise<string> {
    return '£2.99';
  }

  subscribeToPurchase(onPurchased: () => void): () => void {
    this.onPurchased = onPurchased;
    return () => (this.onPurchased = undefined);
  }

  setOwned(isOwned: boolean): Promise<void> {
    return AsyncStorage.setItem(OWNERSHIP_KEY, String(isOwned));
  }

  async completePendingPurchase(): Promise<void> {
    await this.setOwned(true);
    this.onPurchased?.();
  }
}
