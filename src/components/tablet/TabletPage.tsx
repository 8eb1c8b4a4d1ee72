import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, type ColorName } from '@/config/tokens';

import { useTabletScale } from './useTabletScale';

interface TabletPageProps {
  children: ReactNode;
  color?: ColorName;
  /** The start of the header row; it takes the width that `headerEnd` leaves. */
  header?: ReactNode;
  /** The end of the header row, where the Help button goes. */
  headerEnd?: ReactNode;
  testID?: string;
}

/** A full-screen column that never scrolls. Give the child that should stretch `flex-1`. */
export function TabletPage({
  children,
  color = 'page',
  header,
  headerEnd,
  testID,
}: TabletPageProps): ReactElement {
  const { scale } = useTabletScale();
  const insets = useSafeAreaInsets();
  const margin = scale(36);
  const gap = scale(24);

  return (
    <View
      testID={testID}
      className="flex-1"
      style={{
        backgroundColor: COLORS[color],
        gap,
        paddingTop: Math.max(insets.top, margin),
        paddingBottom: Math.max(insets.bottom, margin),
        paddingLeft: Math.max(insets.left, margin),
        paddingRight: Math.max(insets.right, margin),
      }}
    >
      {header || headerEnd ? (
        <View className="flex-row items-center" style={{ gap }}>
          <View className="flex-1 flex-row items-center" style={{ gap }}>
            {header}
          </View>
          {headerEnd}
        </View>
      ) : null}
      {children}
    </View>
  );
}
