import type { ReactElement } from 'react';

import type { TabletButtonProps } from '@/components/tablet/TabletButton';
import { useTabletScale } from '@/components/tablet/useTabletScale';

import { GuardedButton } from '../GuardedButton';

const FONT_SIZE = 30;

/** The width at which a one-word label stays on one line, at any window and system text size. */
export function useChipWidth(): number {
  return useTabletScale().scaleFont(FONT_SIZE) * 5;
}

/** A compact button, icon over label, that shares its row or column equally with its siblings. */
export function ChipButton(props: TabletButtonProps): ReactElement {
  return <GuardedButton isStacked fontSize={FONT_SIZE} className="flex-1" {...props} />;
}
