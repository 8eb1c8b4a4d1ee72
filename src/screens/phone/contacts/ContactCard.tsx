import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ContactRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SwitchRow } from '@/components/SwitchRow';
import { getContactName, ROLE_LABELS } from '@/domain/contacts/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useAction } from '@/hooks/useAction';

import { ContactSheet } from './ContactSheet';

interface ContactCardProps {
  tabletId: string;
  contact: ContactRead;
  isReadOnly: boolean;
}

export function ContactCard({ tabletId, contact, isReadOnly }: ContactCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { update } = useContactActions(tabletId);
  const setAutoAnswer = useAction((isOn: boolean) =>
    update(contact.account_id, { auto_answer: isOn }),
  );
  const name = getContactName(contact);
  const isSelf = useAccount().data?.id === contact.account_id;
  const isOwner = contact.role === 'owner';
  const isAutoAnswerOn = setAutoAnswer.pendingInput ?? contact.auto_answer;
  const disabledDescription =
    contact.role === 'caregiver'
      ? "Can't call, plan meetings or change contacts"
      : "Can't call the tablet";

  return (
    <Card className="gap-3 pb-1">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={48} />
        <View className="flex-1">
          <AppText variant="cardTitle" className="text-lg leading-6">
            {isSelf ? `${name} (you)` : name}
          </AppText>
          <AppText variant="label" color="muted">
            {ROLE_LABELS[contact.role]}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {contact.email}
          </AppText>
        </View>
        {!isReadOnly && !isOwner && !isSelf && (
          <IconButton
            icon={Ellipsis}
            label={`Manage ${name}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      <View className="border-t border-divider">
        <SwitchRow
          label="Auto-answer"
          accessibilityLabel={`Auto-answer for ${name}`}
          description={isAutoAnswerOn ? 'Calls connect by themselves' : disabledDescription}
          value={isAutoAnswerOn}
          isDisabled={isReadOnly || (isOwner && !isSelf) || setAutoAnswer.isPending}
          onChange={setAutoAnswer.run}
        />
      </View>
      {isSheetOpen && (
        <ContactSheet tabletId={tabletId} contact={contact} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
