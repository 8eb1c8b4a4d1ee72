import { atom, useAtom } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { currentToastAtom } from '@/stores/toasts';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { SlideIn } from './SlideIn';
import { useIsTopmostHost } from './useIsTopmostHost';

const TONES = {
  success: { icon: CircleCheck, color: 'doneFill', durationMs: 3500 },
  info: { icon: Info, color: 'upcomingFill', durationMs: 5000 },
  error: { icon: TriangleAlert, color: 'missedFill', durationMs: 7000 },
} as const;

const toastHostIdsAtom = atom<string[]>([]);

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useAtom(currentToastAtom);
  const isTopmost = useIsTopmostHost(toastHostIdsAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || !isTopmost) return;
    const timeoutId = setTimeout(() => setToast(null), TONES[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, isTopmost, setToast]);

  if (!toast || !isTopmost) return null;
  const { icon, color } = TONES[toast.tone];
  return (
    // Touches pass through, so a toast never blocks the Back button under it.
    <View pointerEvents="none" className="absolute inset-x-4 z-50" style={{ top: insets.top + 8 }}>
      <SlideIn offsetY={-24}>
        <Card role="alert" color={color} isFeatured className="flex-row items-center gap-3">
          <AppIcon icon={icon} />
          <AppText variant="bodyStrong" className="flex-1">
            {toast.message}
          </AppText>
        </Card>
      </SlideIn>
    </View>
  );
}
