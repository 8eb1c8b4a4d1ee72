import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import {
  ASSIGNABLE_ROLES,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
  type AssignableRole,
} from '@/domain/contacts/roles';

const ROLE_OPTIONS = ASSIGNABLE_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

interface RoleChipsProps {
  value: AssignableRole;
  onChange: (role: AssignableRole) => void;
}

export function RoleChips(props: RoleChipsProps): ReactElement {
  return (
    <ChipGroup
      label="Role"
      hint={ROLE_DESCRIPTIONS[props.value]}
      options={ROLE_OPTIONS}
      {...props}
    />
  );
}
