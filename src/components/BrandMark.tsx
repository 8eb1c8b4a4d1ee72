import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { COLORS } from '@/config/tokens';

const HOUSE_PATH =
  'M44 13a9 9 0 0 1 12 0l28 24a11 11 0 0 1 4 8v31a11 11 0 0 1-11 11H23a11 11 0 0 1-11-11V45a11 11 0 0 1 4-8z';
const HEART_PATH = 'M50 76C38 68 33 62 33 55.5a9 9 0 0 1 17-4 9 9 0 0 1 17 4C67 62 62 68 50 76z';
const RAYS_PATH = 'M50 28v9M33 34l4 6M67 34l-4 6';

/** The drawing of the app icon. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="8 7 88 88">
        <G stroke={COLORS.ink} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          <Path d={HOUSE_PATH} fill={COLORS.ink} transform="translate(4 4)" />
          <Path d={HOUSE_PATH} fill={COLORS.yellow} />
          <Path d={HEART_PATH} fill={COLORS.surface} />
          <Path d={RAYS_PATH} />
        </G>
      </Svg>
    </View>
  );
}
