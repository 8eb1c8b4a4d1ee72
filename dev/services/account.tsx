import axios from 'axios';
import type { ReactElement } from 'react';

import { COLORS, FONT_FAMILIES } from '@/config/tokens';
import type { AccountServices, DateTimeInputProps } from '@/services/account/types';

import { exposeControls } from '../controls';
import type { LaunchOptions } from '../launchOptions';
import { FakeBilling } from './FakeBilling';
import { createFakeQrScanner, FakeQrCamera } from './FakeQrCamera';

function BrowserDateTimeInput({
  mode,
  label,
  value,
  minDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minDate}
      // The native pickers cannot report an empty value.
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        width: '100%',
        height: 48,
        background: 'transparent',
        color: COLORS.ink,
        font: `16px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}

export function createDevAccountServices({ apiUrl, hasBilling }: LaunchOptions): AccountServices {
  const qrCamera = new FakeQrCamera();
  exposeControls('qrCamera', qrCamera);
  const billing = new FakeBilling((tabletId) =>
    axios.post(`${apiUrl}/dev/tablets/${tabletId}/tier`, { tier: 'plus' }),
  );
  return {
    billing: hasBilling ? billing : null,
    QrScanner: createFakeQrScanner(qrCamera),
    DateTimeInput: BrowserDateTimeInput,
  };
}
