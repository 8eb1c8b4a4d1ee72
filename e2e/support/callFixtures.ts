import type { Page } from '@playwright/test';

import type { ContactListRead, InvitationRead, TabletRead } from '@/apis/generated';

import { pressButton } from './device';
import { expectMediaBothWays, recordWebRtcActivity } from './calls';
import { expect, test as base, type TestAccount, type TestFamily } from './fixtures';

interface CallFixtures {
  iceTransportPolicy: RTCIceTransportPolicy;
  family: TestFamily;
  /** Ruth's tablet, online. */
  tablet: Page;
  /** Dana's phone, on Ruth's page. */
  phone: Page;
  /** Opens the phone of a member, on Ruth's page. */
  openMemberPhone(account: TestAccount): Promise<Page>;
}

export const test = base.extend<CallFixtures>({
  iceTransportPolicy: ['all', { option: true }],

  family: async ({ createFamily }, use) => use(await createFamily('plus')),

  tablet: async ({ family, openTablet, iceTransportPolicy }, use) => {
    const tablet = await openTablet(family);
    await recordWebRtcActivity(tablet, iceTransportPolicy);
    const readTablet = () => family.owner.request<TabletRead>('GET', `/tablets/${family.tabletId}`);
    await expect.poll(readTablet).toMatchObject({ is_online: true });
    await use(tablet);
  },

  openMemberPhone: ({ openPhone, iceTransportPolicy }, use) =>
    use(async (account) => {
      const phone = await openPhone(account);
      await recordWebRtcActivity(phone, iceTransportPolicy);
      await phone.getByRole('button', { name: /^Ruth,/ }).click();
      return phone;
    }),

  phone: async ({ family, openMemberPhone }, use) => use(await openMemberPhone(family.owner)),
});

export async function connectCall(phone: Page, tablet: Page): Promise<void> {
  await pressButton(phone, 'Call');
  await expect(phone.getByText(/^Connected/)).toBeVisible();
  await expectMediaBothWays(phone, tablet);
}

/** Taps until the tap counts: Call family ignores taps for its first second. */
export async function callFromTablet(tablet: Page, contactName: string): Promise<void> {
  await pressButton(tablet, 'Call family');
  const contactButton = tablet.getByRole('button', { name: `Call ${contactName}` });
  await expect(async () => {
    await contactButton.click();
    expect(await contactButton.count()).toBe(0);
  }).toPass({ intervals: [250] });
}

/** Invites `account` with `role` and turns on its calls. Returns the path of the contact. */
export async function addApprovedCaller(
  family: TestFamily,
  account: TestAccount,
  role = 'caller',
): Promise<string> {
  const tabletPath = `/tablets/${family.tabletId}`;
  const body = { email: account.email, role };
  const { id } = await family.owner.request<InvitationRead>(
    'POST',
    `${tabletPath}/invitations`,
    body,
  );
  await account.request('POST', `/invitations/${id}/acceptance`);
  const { members } = await family.owner.request<ContactListRead>('GET', `${tabletPath}/contacts`);
  const member = members.find(({ email }) => email === account.email);
  const contactPath = `${tabletPath}/contacts/${member?.account_id}`;
  await family.owner.request('PATCH', contactPath, { auto_answer: true });
  return contactPath;
}

/** Creates a reminder that is due at 9:00 AM, ten minutes after each test starts. */
export function createMorningReminder(family: TestFamily): Promise<unknown> {
  return family.owner.request('POST', `/tablets/${family.tabletId}/reminders`, {
    kind: 'medication',
    title: 'Blood pressure pill',
    start_date: '2027-03-01',
    time_local: '09:00',
    rrule: 'FREQ=DAILY',
  });
}
