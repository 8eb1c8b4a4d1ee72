import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { useSettingsActions, useTabletSettings } from '@/hooks/settings/useTabletSettings';

export function ShuffleNotice({ tabletId }: { tabletId: string }): ReactNode {
  const isShuffled = useTabletSettings(tabletId).data?.shuffle;
  const { applySettings } = useSettingsActions(tabletId);
  if (!isShuffled) return null;
  return (
    <Notice
      tone="unknown"
      icon={Shuffle}
      message="Shuffle is on, so the slideshow ignores this order."
    >
      <ActionButton
        label="Turn off shuffle"
        variant="secondary"
        isCompact
        onPress={() => applySettings({ shuffle: false })}
      />
    </Notice>
  );
}
