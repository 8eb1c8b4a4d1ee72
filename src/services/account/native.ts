import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeQrScanner } from './NativeQrScanner';
import type { AccountServices } from './types';

export function createNativeAccountServices(): AccountServices {
  return { billing: null, QrScanner: NativeQrScanner, DateTimeInput: NativeDateTimeInput };
}
