import type { ReactElement, ReactNode } from 'react';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { ColorName } from '@/config/tokens';

import { HelpButton } from './help/HelpButton';

interface RecipientPageProps {
  children: ReactNode;
  color?: ColorName;
  /** The start of the header row. The button that leaves the screen goes first. */
  header?: ReactNode;
  /** Centered between `header` and Help. */
  title?: string;
}

/** A tablet page with Help in its top right corner. */
export function RecipientPage({
  children,
  color,
  header,
  title,
}: RecipientPageProps): ReactElement {
  const { scaleTarget } = useTabletScale();
  return (
    <TabletPage
      color={color}
      header={
        <>
          {header}
          {title ? (
            <FittedText
              role="heading"
              variant="tile"
              isCentered
              canGrow
              maxHeight={scaleTarget(96)}
              className="flex-1"
            >
              {title}
            </FittedText>
          ) : null}
        </>
      }
      headerEnd={<HelpButton />}
    >
      {children}
    </TabletPage>
  );
}
