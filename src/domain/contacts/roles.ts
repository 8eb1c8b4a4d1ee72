import type { MemberRole } from '@/apis/generated';

export const ASSIGNABLE_ROLES = ['caller', 'caregiver'] as const;

export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

export const ROLE_LABELS: Record<MemberRole, string> = {
  owner: 'Owner',
  caregiver: 'Caregiver',
  caller: 'Caller',
};

export const ROLE_DESCRIPTIONS: Record<MemberRole, string> = {
  owner: 'The owner manages everything, and can transfer or delete the tablet.',
  caregiver: 'Caregivers manage reminders and settings, see check-ins and get alerts.',
  caller: "Callers can call and send messages. They don't see health information.",
};

/** An account has no name between its first sign-in and the name step. */
export function getContactName(contact: { display_name: string; email: string }): string {
  return contact.display_name || contact.email;
}
