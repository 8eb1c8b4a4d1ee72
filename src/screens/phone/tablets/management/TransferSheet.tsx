import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import type { ContactRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { Sheet } from '@/components/Sheet';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { getContactName, ROLE_LABELS } from '@/domain/contacts/roles';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useShowToast } from '@/stores/toasts';

interface TransferSheetProps {
  tablet: { id: string; recipient_name: string };
  onClose: () => void;
}

function CandidateRow({
  tablet,
  contact,
  onClose,
}: TransferSheetProps & { contact: ContactRead }): ReactElement {
  const { transferOwnership } = useContactActions(tablet.id);
  const showToast = useShowToast();
  const name = getContactName(contact);
  const transfer = useConfirmedAction(
    {
      title: `Make ${name} the owner?`,
      message: `They'll see everything on ${tablet.recipient_name}'s tablet and be able to call it. Only they can give it back.`,
      confirmLabel: 'Transfer',
      icon: ArrowRightLeft,
    },
    async () => {
      await transferOwnership(contact.account_id);
      showToast({ tone: 'success', message: `${name} is now the owner.` });
      onClose();
    },
  );

  return (
    <SettingsRow
      label={name}
      description={`${ROLE_LABELS[contact.role]} · ${contact.email}`}
      isLoading={transfer.isPending}
      onPress={transfer.run}
    />
  );
}

export function TransferSheet(props: TransferSheetProps): ReactElement {
  const contactsQuery = useContacts(props.tablet.id);

  function renderCandidates(candidates: ContactRead[]): ReactElement {
    if (candidates.length === 0) {
      return (
        <EmptyState
          icon={UserPlus}
          message="Invite the new owner from Contacts first. They'll be listed here once they accept."
        />
      );
    }
    return (
      <SettingsCard>
        {candidates.map((contact) => (
          <CandidateRow key={contact.account_id} contact={contact} {...props} />
        ))}
      </SettingsCard>
    );
  }

  return (
    <Sheet title="Choose the new owner" icon={ArrowRightLeft} onClose={props.onClose}>
      <AppText>Nothing on the tablet changes, and you stay on as a caregiver.</AppText>
      <QueryState query={contactsQuery}>
        {({ members }) => renderCandidates(members.filter((member) => member.role !== 'owner'))}
      </QueryState>
    </Sheet>
  );
}
