import * as Iap from 'expo-iap';

import { logFailure } from '@/lib/logging';

import type { Billing, PurchaseOutcome } from './billing';

const PRODUCT_ID = 'app.clipband.remove_ads';

const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  ['user-cancelled', 'cancelled'],
  ['already-owned', 'alreadyOwned'],
  // iOS reports a purchase that awaits a parent's approval as an error.
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
]);

function isCompletedPurchase({ productId, purchaseState }: Iap.Purchase): boolean {
  return productId === PRODUCT_ID && purchaseState === 'purchased';
}

/** Google refunds a purchase that stays unfinished for three days. Each launch tries again. */
async function finishPurchase(purchase: Iap.Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await Iap.finishTransaction({ purchase, isConsumable: false }).catch(
    logFailure('finishing the purchase'),
  );
}

export class StoreBilling implements Billing {
  private readonly purchaseListeners = new Set<() => void>();
  private resolvePurchase: ((outcome: PurchaseOutcome) => void) | undefined;

  constructor() {
    Iap.purchaseUpdatedListener((purchase) => this.handlePurchaseUpdate(purchase));
    Iap.purchaseErrorListener((error) => this.handlePurchaseError(error));
  }

  async purchase(): Promise<PurchaseOutcome> {
    try {
      // iOS sends no event for a product that is already owned.
      if (await this.isOwned()) return 'alreadyOwned';
      await this.fetchPrice();
      const outcome = await this.requestPurchase();
      return outcome === 'alreadyOwned' && !(await this.isOwned()) ? 'pending' : outcome;
    } catch {
      return 'failed';
    }
  }

  async restore(): Promise<boolean> {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return this.isOwned();
  }

  async isOwned(): Promise<boolean> {
    await Iap.initConnection();
    const purchase = (await Iap.getAvailablePurchases()).find(isCompletedPurchase);
    if (purchase) await finishPurchase(purchase);
    return purchase !== undefined;
  }

  async fetchPrice(): Promise<string> {
    await Iap.initConnection();
    const [product] = (await Iap.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' })) ?? [];
    if (!product) throw new Error(`the store has no such product: productId=${PRODUCT_ID}`);
    return product.displayPrice;
  }

  subscribeToPurchase(onPurchased: () => void): () => void {
    this.purchaseListeners.add(onPurchased);
    return () => void this.purchaseListeners.delete(onPurchased);
  }

  /** The outcome arrives through a listener, a rejection or both. The first one counts. */
  private requestPurchase(): Promise<PurchaseOutcome> {
    return new Promise((resolve) => {
      this.resolvePurchase = resolve;
      const request = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } };
      Iap.requestPurchase({ type: 'in-app', request }).catch((error) =>
        this.handlePurchaseError(error),
      );
    });
  }

  private handlePurchaseUpdate(purchase: Iap.Purchase): void {
    if (purchase.productId !== PRODUCT_ID) return;
    this.resolvePurchase?.(
      purchase.purchaseState === 'unknown' ? 'failed' : purchase.purchaseState,
    );
    if (!isCompletedPurchase(purchase)) return;
    this.purchaseListeners.forEach((listener) => listener());
    void finishPurchase(purchase);
  }

  private handlePurchaseError({ code }: { code?: string }): void {
    this.resolvePurchase?.(OUTCOMES_BY_ERROR_CODE.get(code) ?? 'failed');
  }
}
