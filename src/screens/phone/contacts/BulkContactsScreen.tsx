import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import type { BulkResultRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { DetailPage } from '@/components/DetailPage';
import { EMAIL_INPUT_PROPS } from '@/components/form/inputProps';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { QueryState } from '@/components/QueryState';
import { useConfirmation } from '@/components/useConfirmation';
import { bulkChangeSchema, type BulkChange } from '@/domain/contacts/schemas';
import { isCaregiver } from '@/domain/tablets/status';
import { useApplyBulkChange } from '@/hooks/contacts/useContactActions';
import { useTabletList } from '@/hooks/tablets/useTabletList';
import { useShowToast } from '@/stores/toasts';

import { RoleChips } from './RoleChips';
import { TabletChecklistField } from './TabletChecklistField';

const OPERATION_OPTIONS = [
  { value: 'invite', label: 'Invite', icon: UserPlus },
  { value: 'remove', label: 'Remove', icon: UserMinus },
];

function describeResult({ operation }: BulkChange, result: BulkResultRead): string {
  const changed = formatCount(result.changed_count, 'tablet');
  const summary = operation === 'invite' ? `Invited to ${changed}.` : `Removed from ${changed}.`;
  if (result.unchanged_count === 0) return summary;
  const reason = operation === 'invite' ? "they're already on" : "they own or aren't on";
  return `${summary} Skipped ${result.unchanged_count} that ${reason}.`;
}

export function BulkContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const tabletsQuery = useTabletList();
  const applyBulkChange = useApplyBulkChange();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();

  function confirmRemoval({ email, tablet_ids: tabletIds }: BulkChange): Promise<boolean> {
    return requestConfirmation({
      title: `Remove from ${formatCount(tabletIds.length, 'tablet')}?`,
      message: `${email} will lose access at once.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
  }

  const form = useAppForm({
    schema: bulkChangeSchema,
    defaultValues: { operation: 'invite', email: '', role: 'caregiver', tablet_ids: [] },
    onSubmit: async (change) => {
      if (change.operation === 'remove' && !(await confirmRemoval(change))) return;
      const result = await applyBulkChange(change);
      const isChanged = result.changed_count > 0;
      showToast({ tone: isChanged ? 'success' : 'info', message: describeResult(change, result) });
      if (isChanged) navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const isInviting = useStore(form.store, (state) => state.values.operation === 'invite');

  return (
    <DetailPage
      title="People on many tablets"
      footer={
        <SubmitButton
          form={form}
          label={isInviting ? 'Send invitation' : 'Remove this person'}
          variant={isInviting ? 'primary' : 'danger'}
        />
      }
    >
      <form.AppField name="operation">
        {(field) => <field.Chips label="What do you want to do?" options={OPERATION_OPTIONS} />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.Text {...EMAIL_INPUT_PROPS} label="E-mail address" />}
      </form.AppField>
      {isInviting && (
        <form.AppField name="role">
          {(field) => <RoleChips value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
      )}
      <QueryState query={tabletsQuery}>
        {(tablets) => (
          <form.AppField name="tablet_ids">
            {() => <TabletChecklistField tablets={tablets.filter(isCaregiver)} />}
          </form.AppField>
        )}
      </QueryState>
    </DetailPage>
  );
}
