import { useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { TabletButton, type TabletButtonProps } from '@/components/tablet/TabletButton';
import { useTapGuard } from '@/hooks/useTapGuard';
import { lastTouchAtAtom } from '@/stores/activity';
import { cancelHelpAtom } from '@/stores/help';

export function EndHelpButton({ size }: Pick<TabletButtonProps, 'size'>): ReactElement {
  const endHelp = useSetAtom(cancelHelpAtom);
  // It appears where a Help button was, and a stray tap would tell the family something false.
  const isTapAllowed = useTapGuard('endHelp', useAtomValue(lastTouchAtAtom));
  return (
    <TabletButton
      label="I'm OK"
      icon={Check}
      color="green"
      size={size}
      isDisabled={!isTapAllowed}
      onPress={endHelp}
    />
  );
}
