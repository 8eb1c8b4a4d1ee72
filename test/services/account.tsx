import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeInputProps } from '@/services/account/types';

import { FakeBilling } from '../../dev/services/FakeBilling';
import { createFakeQrScanner, FakeQrCamera } from '../../dev/services/FakeQrCamera';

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
