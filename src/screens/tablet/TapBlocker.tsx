import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTapGuard } from '@/hooks/useTapGuard';
import { dismissalCountAtom } from '@/stores/activity';

/** Takes every touch for a second after a dismissal, so that a tremor presses nothing beneath it. */
export function TapBlocker(): ReactNode {
  const dismissalCount = useAtomValue(dismissalCountAtom);
  const isTapAllowed = useTapGuard(String(dismissalCount));
  if (dismissalCount === 0 || isTapAllowed) return null;
  return <View testID="tap-blocker" collapsable={false} className="absolute inset-0" />;
}
