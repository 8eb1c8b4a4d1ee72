import type { Billing, BillingStatus } from '@/services/account/types';

export class FakeBilling implements Billing {
  purchaseOutcome: 'purchased' | 'canceled' | 'declined' = 'purchased';
  private readonly plusTabletIds = new Set<string>();

  /** `notifyServer` stands in for the store's server-to-server purchase notification. */
  constructor(private readonly notifyServer: (tabletId: string) => unknown = () => undefined) {}

  async getStatus(tabletId: string): Promise<BillingStatus> {
    return {
      tier: this.plusTabletIds.has(tabletId) ? 'plus' : 'free',
      priceLabel: '$9.99 a month',
    };
  }

  async purchase(tabletId: string): Promise<'purchased' | 'canceled'> {
    if (this.purchaseOutcome === 'declined') throw new Error('The store declined the payment');
    if (this.purchaseOutcome === 'purchased') {
      this.plusTabletIds.add(tabletId);
      await this.notifyServer(tabletId);
    }
    return this.purchaseOutcome;
  }
}
