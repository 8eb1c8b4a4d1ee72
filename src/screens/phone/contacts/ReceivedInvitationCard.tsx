import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InvitationRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { ROLE_DESCRIPTIONS } from '@/domain/contacts/roles';
import { useAnswerInvitation } from '@/hooks/contacts/useContactActions';
import { useAction } from '@/hooks/useAction';

export function ReceivedInvitationCard({
  invitation,
}: {
  invitation: InvitationRead;
}): ReactElement {
  const answer = useAction(useAnswerInvitation(invitation.id));
  const tabletName = `${invitation.recipient_name}'s tablet`;

  return (
    <Card color="yellow" isFeatured className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBox icon={MailOpen} size={48} />
        <AppText variant="cardTitle" className="flex-1 text-lg">
          {`${invitation.inviter_name} invited you to ${tabletName}`}
        </AppText>
      </View>
      <AppText variant="caption">{ROLE_DESCRIPTIONS[invitation.role]}</AppText>
      <View className="flex-row gap-3">
        {[false, true].map((isAccepted) => {
          const label = isAccepted ? 'Accept' : 'Decline';
          return (
            <ActionButton
              key={label}
              label={label}
              accessibilityLabel={`${label} the invitation to ${tabletName}`}
              variant={isAccepted ? 'dark' : 'secondary'}
              isCompact
              isLoading={answer.pendingInput === isAccepted}
              isDisabled={answer.isPending}
              className="flex-1"
              onPress={() => answer.run(isAccepted)}
            />
          );
        })}
      </View>
    </Card>
  );
}
