import { expect, type Page } from '@playwright/test';

import { getButton } from './device';
import type { ApiServer } from './apiServer';

export async function requestSignInCode(phone: Page, email: string): Promise<void> {
  await getButton(phone, "I'm family or a caregiver").click();
  await phone.getByLabel('E-mail address').fill(email);
  await getButton(phone, 'Send code').click();
  await expect(phone.getByLabel('Sign-in code')).toBeVisible();
}

export async function readSignInCode(api: ApiServer, email: string): Promise<string> {
  const path = `/dev/mail?${new URLSearchParams({ to: email })}`;
  const [mail] = await api.request<{ body: string }[]>('GET', path);
  return String(mail?.body.match(/\b\d{6}\b/));
}

export async function startPairing(tablet: Page): Promise<string> {
  await getButton(tablet, 'Set up this tablet').click();
  return tablet.getByTestId('pairing-code').innerText();
}

export async function scanQrCode(phone: Page, text: string): Promise<void> {
  await expect(phone.getByLabel('QR code scanner')).toBeVisible();
  await phone.evaluate(`window.kinlight.qrCamera.scanCode(${JSON.stringify(text)})`);
}

export function openTabletHome(phone: Page, recipientName = 'Ruth'): Promise<void> {
  return getButton(phone, new RegExp(`^${recipientName},`)).click();
}

/** Returns everything that the device has stored, as one string. */
export function readStoredData(device: Page): Promise<string> {
  return device.evaluate(() => JSON.stringify(localStorage));
}
