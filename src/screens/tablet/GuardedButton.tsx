import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { TabletButton, type TabletButtonProps } from '@/components/tablet/TabletButton';
import { recordDismissalAtom } from '@/stores/activity';

/** A button whose press starts `TapBlocker`, so that a tremor's double tap counts as one press. */
export function GuardedButton({ onPress, ...buttonProps }: TabletButtonProps): ReactElement {
  const recordDismissal = useSetAtom(recordDismissalAtom);
  return (
    <TabletButton
      {...buttonProps}
      onPress={() => {
        recordDismissal();
        onPress();
      }}
    />
  );
}
