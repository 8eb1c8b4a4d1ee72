import {
  acceptInvitation,
  approveOnTablets,
  createInvitation,
  declineInvitation,
  deleteContact,
  inviteToTablets,
  leaveTablet,
  removeFromTablets,
  transferTablet,
  updateContact,
  withdrawInvitation,
  type BulkResultRead,
  type ContactUpdate,
  type InvitationCreate,
} from '@/apis/generated';
import { isPermanentRefusal } from '@/common/errors';
import type { BulkChange } from '@/domain/contacts/schemas';

import { useInvalidateResources } from '../useInvalidateResources';

const MEMBERSHIP_RESOURCES = ['contacts', 'tablets', 'accounts'];

/** Returns a function that awaits a membership request, then refetches what it changed. */
function useMembershipRequest(): <TData>(request: Promise<{ data: TData }>) => Promise<TData> {
  const invalidateResources = useInvalidateResources();
  return async (request) => {
    try {
      const { data } = await request;
      await invalidateResources(...MEMBERSHIP_RESOURCES);
      return data;
    } catch (error) {
      // An invitation expires without a change event, so a refusal means that the list is stale.
      if (isPermanentRefusal(error)) void invalidateResources(...MEMBERSHIP_RESOURCES);
      throw error;
    }
  };
}

interface ContactActions {
  invite: (invitation: InvitationCreate) => Promise<unknown>;
  withdraw: (invitationId: string) => Promise<unknown>;
  update: (accountId: string, changes: ContactUpdate) => Promise<unknown>;
  remove: (accountId: string) => Promise<unknown>;
  transferOwnership: (accountId: string) => Promise<unknown>;
  leave: () => Promise<unknown>;
}

export function useContactActions(tabletId: string): ContactActions {
  const send = useMembershipRequest();
  const path = { tablet_id: tabletId };
  return {
    invite: (body) => send(createInvitation({ path, body, throwOnError: true })),
    withdraw: (id) =>
      send(withdrawInvitation({ path: { ...path, invitation_id: id }, throwOnError: true })),
    update: (id, body) =>
      send(updateContact({ path: { ...path, account_id: id }, body, throwOnError: true })),
    remove: (id) => send(deleteContact({ path: { ...path, account_id: id }, throwOnError: true })),
    transferOwnership: (id) =>
      send(transferTablet({ path, body: { account_id: id }, throwOnError: true })),
    leave: () => send(leaveTablet({ path, throwOnError: true })),
  };
}

export function useAnswerInvitation(
  invitationId: string,
): (isAccepted: boolean) => Promise<unknown> {
  const send = useMembershipRequest();
  const options = { path: { invitation_id: invitationId }, throwOnError: true } as const;
  return (isAccepted) => send(isAccepted ? acceptInvitation(options) : declineInvitation(options));
}

export function useApplyBulkChange(): (change: BulkChange) => Promise<BulkResultRead> {
  const send = useMembershipRequest();
  return ({ operation, role, ...body }) => {
    switch (operation) {
      case 'invite':
        return send(inviteToTablets({ body: { ...body, role }, throwOnError: true }));
      case 'approve':
        return send(approveOnTablets({ body, throwOnError: true }));
      case 'remove':
        return send(removeFromTablets({ body, throwOnError: true }));
    }
  };
}
