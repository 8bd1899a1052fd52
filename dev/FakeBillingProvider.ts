import type {
  BillingProvider,
  StoreTransaction,
} from '../services/BillingProvider';
import type {KeyValueStorage} from '../services/Services';
import {simulateLatency} from './simulateLatency';

/** The result of `purchase`; "unreachable" makes every store call reject. */
export const BILLING_MODES = [
  'owned',
  'pending',
  'failed',
  'cancelled',
  'unreachable',
] as const;

// Outside the app's key prefix, so ownership outlives a reset of the app's data.
const STORAGE_KEY = 'fake-store:order';
const LATENCY_MS = 600;

interface Order {
  state: 'owned' | 'pending';
  transaction: StoreTransaction;
}

export class FakeBillingProvider implements BillingProvider {
  mode: (typeof BILLING_MODES)[number] = 'owned';
  private readonly listeners: (() => void)[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  async getProduct(productId: string) {
    await this.simulateRequest();
    return {productId, priceString: '$2.99'};
  }

  async purchase(productId: string) {
    const result = await this.simulateRequest();
    if ((await this.readOrder())?.state === 'owned') {
      return 'owned';
    }
    if (result === 'owned' || result === 'pending') {
      await this.writeOrder({
        state: result,
        transaction: {
          productId,
          transactionId: `fake-${Date.now()}`,
          purchasedAt: new Date().toISOString(),
        },
      });
    }
    return result;
  }

  async restore() {
    const transactions = await this.checkOwned();
    return transactions.map(({productId}) => productId);
  }

  async checkOwned() {
    await this.simulateRequest();
    const order = await this.readOrder();
    return order?.state === 'owned' ? [order.transaction] : [];
  }

  addOwnershipListener(listener: () => void) {
    this.listeners.push(listener);
  }

  async approvePendingPurchase() {
    const order = await this.readOrder();
    if (order?.state === 'pending') {
      await this.writeOrder({...order, state: 'owned'});
      this.notifyListeners();
    }
  }

  async refundPurchase() {
    await this.storage.removeItem(STORAGE_KEY);
    this.notifyListeners();
  }

  private async simulateRequest() {
    const {mode} = this;
    await simulateLatency(LATENCY_MS);
    if (mode === 'unreachable') {
      throw new Error('FakeBillingProvider mode is "unreachable"');
    }
    return mode;
  }

  private async readOrder(): Promise<Order | null> {
    const json = await this.storage.getItem(STORAGE_KEY);
    return json === null ? null : JSON.parse(json);
  }

  private writeOrder(order: Order) {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(order));
  }

  private notifyListeners() {
    this.listeners.forEach(listener => listener());
  }
}
