import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { EMAIL_INPUT_PROPS } from '@/components/form/inputProps';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/Sheet';
import { invitationSchema } from '@/domain/contacts/schemas';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useShowToast } from '@/stores/toasts';

import { RoleChips } from './RoleChips';

interface InviteSheetProps {
  tabletId: string;
  onClose: () => void;
}

export function InviteSheet({ tabletId, onClose }: InviteSheetProps): ReactElement {
  const { invite } = useContactActions(tabletId);
  const showToast = useShowToast();
  const form = useAppForm({
    schema: invitationSchema,
    defaultValues: { email: '', role: 'caller' },
    onSubmit: async (invitation) => {
      await invite(invitation);
      showToast({ tone: 'success', message: `Invitation sent to ${invitation.email}.` });
      onClose();
    },
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <Sheet
      title="Invite someone"
      icon={UserPlus}
      iconColor="orange"
      onClose={() => confirmDiscard(onClose)}
    >
      <form.AppField name="email">
        {(field) => (
          <field.Text
            {...EMAIL_INPUT_PROPS}
            label="E-mail address"
            hint="Once they accept, you can turn on their calls."
          />
        )}
      </form.AppField>
      <form.AppField name="role">
        {(field) => <RoleChips value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      <SubmitButton form={form} label="Send invitation" />
    </Sheet>
  );
}
