import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { ReactNode } from 'react';

import type { ReminderRead } from '@/apis/generated';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';

interface ReminderRowProps extends Omit<ListRowProps, 'icon' | 'iconColor'> {
  kind: ReminderRead['kind'];
}

export function ReminderRow({ kind, ...rowProps }: ReminderRowProps): ReactNode {
  const { icon, color } = REMINDER_KIND_STYLES[kind];
  return <ListRow icon={icon} iconColor={color} {...rowProps} />;
}
