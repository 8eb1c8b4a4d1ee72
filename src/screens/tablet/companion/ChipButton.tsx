import type { ReactElement } from 'react';

import { TabletButton, type TabletButtonProps } from '@/components/tablet/TabletButton';

/** A compact button, icon over label, that shares its row or column equally with its siblings. */
export function ChipButton(props: TabletButtonProps): ReactElement {
  return <TabletButton isStacked fontSize={30} className="flex-1" {...props} />;
}
