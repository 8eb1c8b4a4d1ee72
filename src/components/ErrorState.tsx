import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/common/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      iconColor="orange"
      title="This didn't load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', variant: 'dark', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
