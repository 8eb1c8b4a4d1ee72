import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/TextField';
import { parseInvitation, type InvitationDetails } from '@/domain/meetings/parseInvitation';

export function InvitationField({
  onParse,
}: {
  onParse(details: InvitationDetails): void;
}): ReactNode {
  const [invitation, setInvitation] = useState('');
  const isRecognized = parseInvitation(invitation) !== null;

  return (
    <TextField
      label="Paste the invitation (optional)"
      multiline
      autoCorrect={false}
      style={{ maxHeight: 140 }}
      value={invitation}
      hint={
        isRecognized
          ? 'Filled in below. Check the date and time.'
          : 'The ID and passcode are filled in for you.'
      }
      error={
        invitation.trim() && !isRecognized
          ? "There's no meeting ID or link in that. You can type the ID below."
          : undefined
      }
      onChangeText={(text) => {
        setInvitation(text);
        const details = parseInvitation(text);
        if (details) onParse(details);
      }}
    />
  );
}
