import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  testID?: string;
}

export function getInputBoxClasses(error: string | undefined): string {
  return mergeClassNames(
    'min-h-14 rounded-control border-2 bg-surface px-4',
    error ? 'border-red' : 'border-ink',
  );
}

interface FieldFrameProps extends FieldProps {
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** The label above an input, and the error or hint beneath it. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  testID,
  labelAccessory,
  children,
}: FieldFrameProps): ReactElement {
  useScreenReaderAnnouncement(error);
  return (
    <View testID={testID} className={mergeClassNames('gap-1.5', className)}>
      <View className="flex-row items-end gap-2">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="label" color="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
