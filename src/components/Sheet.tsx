import type { ReactElement } from 'react';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { SheetHost } from './SheetHost';

interface SheetProps extends SheetFrameProps {
  /** Defaults to true, for callers that mount the sheet only while it is open. */
  isOpen?: boolean;
}

export function Sheet({ isOpen = true, children, ...frameProps }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <SheetFrame {...frameProps}>
      {children}
      {/* iOS presents a second modal only from inside the first. */}
      <SheetHost />
    </SheetFrame>
  );
}
