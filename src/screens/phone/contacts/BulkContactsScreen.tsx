import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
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
import { canManageContacts } from '@/domain/tablets/status';
import { useApplyBulkChange } from '@/hooks/contacts/useContactActions';
import { useTabletList } from '@/hooks/tablets/useTabletList';
import { useShowToast } from '@/stores/toasts';

import { RoleChips } from './RoleChips';
import { TabletChecklistField } from './TabletChecklistField';

const OPERATION_OPTIONS = [
  { value: 'invite', label: 'Invite' },
  { value: 'approve', label: 'Allow calls' },
  { value: 'remove', label: 'Remove' },
];

const OPERATION_TEXTS = {
  invite: {
    submitLabel: 'Send invitation',
    resultPrefix: 'Invited to',
    skipReason: "they're already on",
  },
  approve: {
    submitLabel: 'Turn on their calls',
    resultPrefix: 'Calls turned on for',
    skipReason: "they own, haven't joined or can already call",
  },
  remove: {
    submitLabel: 'Remove this person',
    resultPrefix: 'Removed from',
    skipReason: "they own or aren't on",
  },
};

function describeResult({ operation }: BulkChange, result: BulkResultRead): string {
  const { resultPrefix, skipReason } = OPERATION_TEXTS[operation];
  const summary = `${resultPrefix} ${formatCount(result.changed_count, 'tablet')}.`;
  if (result.unchanged_count === 0) return summary;
  return `${summary} Skipped ${result.unchanged_count} that ${skipReason}.`;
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
  const operation = useStore(form.store, (state) => state.values.operation);

  return (
    <DetailPage
      title="People on many tablets"
      footer={
        <SubmitButton
          form={form}
          label={OPERATION_TEXTS[operation].submitLabel}
          variant={operation === 'remove' ? 'danger' : 'primary'}
        />
      }
    >
      <form.AppField name="operation">
        {(field) => <field.Chips label="What do you want to do?" options={OPERATION_OPTIONS} />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.Text {...EMAIL_INPUT_PROPS} label="E-mail address" />}
      </form.AppField>
      {operation === 'invite' && (
        <form.AppField name="role">
          {(field) => <RoleChips value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
      )}
      <QueryState query={tabletsQuery}>
        {(tablets) => (
          <form.AppField name="tablet_ids">
            {() => <TabletChecklistField tablets={tablets.filter(canManageContacts)} />}
          </form.AppField>
        )}
      </QueryState>
    </DetailPage>
  );
}
