import type { ComponentType, ReactNode } from 'react';

/** What the app store knows about one tablet's subscription. Only the server's tier unlocks. */
export interface BillingStatus {
  tier: 'free' | 'plus';
  /** The store's localized price, such as "$9.99 a month". */
  priceLabel: string;
}

export interface Billing {
  getStatus(tabletId: string): Promise<BillingStatus>;
  /** Opens the store's purchase sheet. Rejects when the payment fails. */
  purchase(tabletId: string): Promise<'purchased' | 'canceled'>;
}

export interface QrScannerProps {
  /** Called for each camera frame that holds a QR code. */
  onScan: (text: string) => void;
  /** Drawn over the camera preview. */
  overlay: ReactNode;
  /** Renders in place of the preview. `requestAccess` prompts or opens the system settings. */
  renderDenied: (requestAccess: () => void) => ReactNode;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  minDate?: string;
  onChange: (value: string) => void;
}

export interface AccountServices {
  /** Null in a build without store billing. */
  billing: Billing | null;
  QrScanner: ComponentType<QrScannerProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
