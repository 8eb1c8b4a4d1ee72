import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/config/tokens';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBox } from './IconBox';

interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title?: string;
  message: string;
  action?: ActionButtonProps;
  testID?: string;
}

export function EmptyState({
  icon,
  iconColor = 'purple',
  title,
  message,
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <Card testID={testID} className="items-center gap-3 border-dashed px-5 py-7">
      <IconBox icon={icon} color={iconColor} size={64} />
      {title ? (
        <AppText role="heading" variant="cardTitle" className="text-center">
          {title}
        </AppText>
      ) : null}
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
      {action && <ActionButton className="mt-1 self-stretch" {...action} />}
    </Card>
  );
}
