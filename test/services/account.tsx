import { useEffect, type ReactElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import type {
  AccountServices,
  Billing,
  BillingStatus,
  DateTimeInputProps,
  QrScannerProps,
} from '@/services/account/types';

export class FakeBilling implements Billing {
  purchaseOutcome: 'purchased' | 'canceled' | 'declined' = 'purchased';
  readonly plusTabletIds = new Set<string>();

  /** `notifyServer` stands in for the store's server-to-server purchase notification. */
  constructor(public notifyServer: (tabletId: string) => unknown = () => undefined) {}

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

export class FakeQrCamera {
  isDenied = false;
  private readonly listeners = new Set<(text: string) => void>();

  scanCode(text: string): void {
    this.listeners.forEach((listener) => listener(text));
  }

  subscribe(listener: (text: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export function createFakeQrScanner(camera: FakeQrCamera): AccountServices['QrScanner'] {
  return function FakeQrScanner({ onScan, overlay, renderDenied }: QrScannerProps): ReactNode {
    useEffect(() => camera.subscribe(onScan), [onScan]);
    return camera.isDenied ? renderDenied(() => undefined) : overlay;
  };
}

function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  return <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />;
}

export function createTestAccountServices() {
  const qrCamera = new FakeQrCamera();
  return {
    qrCamera,
    billing: new FakeBilling() as FakeBilling | null,
    QrScanner: createFakeQrScanner(qrCamera),
    DateTimeInput: FakeDateTimeInput,
  };
}
