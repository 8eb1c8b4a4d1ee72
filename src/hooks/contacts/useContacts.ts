import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ContactListRead, ReceivedInvitationRead } from '@/apis/generated';
import {
  listContactsOptions,
  listReceivedInvitationsOptions,
} from '@/apis/generated/@tanstack/react-query.gen';

export function useContacts(tabletId: string): UseQueryResult<ContactListRead, unknown> {
  return useQuery(listContactsOptions({ path: { tablet_id: tabletId } }));
}

export function useReceivedInvitations(): UseQueryResult<ReceivedInvitationRead[], unknown> {
  return useQuery(listReceivedInvitationsOptions());
}
