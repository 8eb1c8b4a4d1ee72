import { StaleDataNotice } from '@/components/StaleDataNotice';
import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { APPROVAL_REQUIRED_MESSAGE } from '@/common/errorMessages';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/SectionLabel';
import { isUnapprovedCaregiver } from '@/domain/tablets/status';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useTablet } from '@/hooks/tablets/useTablet';

import { ContactCard } from './ContactCard';
import { InviteSheet } from './InviteSheet';
import { LeaveTabletButton } from './LeaveTabletButton';
import { PendingInvitationCard } from './PendingInvitationCard';

export function ContactsScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const { tabletId } = route.params;
  const contactsQuery = useContacts(tabletId);
  const tablet = useTablet(tabletId).data;
  const [isInviting, setIsInviting] = useState(false);
  const isReadOnly = tablet !== undefined && isUnapprovedCaregiver(tablet);
  const openInviteSheet = (): void => setIsInviting(true);

  return (
    <DetailPage
      title="Contacts"
      tabletId={tabletId}
      action={
        isReadOnly ? undefined : { icon: Plus, label: 'Invite someone', onPress: openInviteSheet }
      }
    >
      <QueryState query={contactsQuery}>
        {({ members, invitations }) => (
          <>
            <StaleDataNotice query={contactsQuery} />
            {isReadOnly && <Notice tone="unknown" message={APPROVAL_REQUIRED_MESSAGE} />}
            {members.map((contact) => (
              <ContactCard
                key={contact.account_id}
                tabletId={tabletId}
                contact={contact}
                isReadOnly={isReadOnly}
              />
            ))}
            {invitations.length > 0 && <SectionLabel>Invited</SectionLabel>}
            {invitations.map((invitation) => (
              <PendingInvitationCard
                key={invitation.id}
                invitation={invitation}
                isReadOnly={isReadOnly}
              />
            ))}
            {members.length === 1 && invitations.length === 0 && (
              <EmptyState
                icon={UserPlus}
                iconColor="orange"
                message="Family and friends can call, send photos or share the caregiving."
                action={{ label: 'Invite family', onPress: openInviteSheet }}
              />
            )}
            {tablet?.role === 'caregiver' && <LeaveTabletButton tablet={tablet} />}
          </>
        )}
      </QueryState>
      {isInviting && <InviteSheet tabletId={tabletId} onClose={() => setIsInviting(false)} />}
    </DetailPage>
  );
}
