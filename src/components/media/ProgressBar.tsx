import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
}

export function ProgressBar({ label, fraction, height = 14 }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="overflow-hidden rounded-full border-2 border-ink bg-surface"
      style={{ height }}
    >
      <View className="h-full bg-ink" style={{ width: `${percentage}%` }} />
    </View>
  );
}
