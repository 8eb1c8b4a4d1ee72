import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { SECOND_MS } from '@/domain/time';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

const RECOVERY_DELAY_MS = 5 * SECOND_MS;

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  /** Replaces the default message. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Reports a render error and renders its children again by itself, as nobody may be there to tap. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };
  private recoveryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
    clearTimeout(this.recoveryTimeoutId);
    this.recoveryTimeoutId = setTimeout(this.clearError, RECOVERY_DELAY_MS);
  }

  override componentWillUnmount(): void {
    clearTimeout(this.recoveryTimeoutId);
  }

  private readonly clearError = (): void => this.setState({ hasError: false });

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback) return this.props.fallback;
    return (
      <View className="flex-1 items-center justify-center gap-6 bg-page p-8">
        <AppText variant="title" className="text-center">
          One moment
        </AppText>
        <AppText className="text-center">Kinlight had a problem and is starting again.</AppText>
        <ActionButton label="Start again now" onPress={this.clearError} />
      </View>
    );
  }
}
