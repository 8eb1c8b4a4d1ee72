import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import type { ContactRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { getContactName, type AssignableRole } from '@/domain/contacts/roles';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useAction } from '@/hooks/useAction';

import { RoleChips } from './RoleChips';

interface ContactSheetProps {
  tabletId: string;
  contact: ContactRead;
  onClose: () => void;
}

export function ContactSheet({ tabletId, contact, onClose }: ContactSheetProps): ReactElement {
  const { update, remove } = useContactActions(tabletId);
  const name = getContactName(contact);
  const changeRole = useAction((role: AssignableRole) => update(contact.account_id, { role }));
  const removeContact = useConfirmedAction(
    {
      title: `Remove ${name}?`,
      message: "They'll lose access to this tablet at once, and any call with them will end.",
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => remove(contact.account_id),
  );

  return (
    <Sheet title={name} icon={UserRound} iconColor="orange" onClose={onClose}>
      <AppText color="muted">{contact.email}</AppText>
      {contact.role !== 'owner' && (
        <RoleChips value={changeRole.pendingInput ?? contact.role} onChange={changeRole.run} />
      )}
      <ActionButton
        label="Remove from this tablet"
        variant="dangerOutline"
        isLoading={removeContact.isPending}
        onPress={removeContact.run}
      />
    </Sheet>
  );
}
