export const REMOVE_ADS_PRODUCT_ID = 'remove_ads';

export interface Product {
  productId: string;
  priceString: string;
}

export interface StoreTransaction {
  productId: string;
  transactionId: string;
  /** ISO 8601. */
  purchasedAt: string;
}

export type PurchaseResult = 'owned' | 'pending' | 'failed' | 'cancelled';

/** Each promise rejects when the store is unreachable. */
export interface BillingProvider {
  getProduct(productId: string): Promise<Product>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may prompt for sign-in. Resolves to owned product ids. */
  restore(): Promise<string[]>;
  /** Resolves to the transactions of the owned products, without any prompt. */
  checkOwned(): Promise<StoreTransaction[]>;
  /** Calls `listener` when ownership may have changed: an approval or a refund. */
  addOwnershipListener(listener: () => void): void;
}
