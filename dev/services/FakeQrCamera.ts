import { useEffect, type ReactNode } from 'react';

import type { AccountServices, QrScannerProps } from '@/services/account/types';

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
