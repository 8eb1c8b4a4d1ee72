import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceivedInvitationRead } from '@/apis/generated';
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
  invitation: ReceivedInvitationRead;
}): ReactElement {
  const answer = useAction(useAnswerInvitation(invitation.id));
  const names = invitation.recipient_names;
  const isSingle = names.length === 1;
  const target = isSingle ? `${names[0]}'s tablet` : `${names.length} tablets`;

  return (
    <Card color="yellow" isFeatured className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBox icon={MailOpen} size={48} />
        <AppText variant="cardTitle" className="flex-1 text-lg leading-6">
          {`${invitation.inviter_name} invited you to ${target}`}
        </AppText>
      </View>
      {!isSingle && (
        <AppText variant="bodyStrong" numberOfLines={3}>
          {names.join(', ')}
        </AppText>
      )}
      <AppText variant="caption">{ROLE_DESCRIPTIONS[invitation.role]}</AppText>
      <View className="flex-row gap-3">
        {[false, true].map((isAccepted) => {
          const label = isAccepted ? 'Accept' : 'Decline';
          return (
            <ActionButton
              key={label}
              label={label}
              accessibilityLabel={`${label} the invitation to ${target}`}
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
