import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { PAINT_COLORS } from '@/domain/voice/companionContent';
import { splitIntoGroups } from '@/domain/splitIntoGroups';

/** Four swatches of the minimum target size do not fit a column on a screen smaller than this. */
const MIN_FOUR_SWATCH_SCALE = 0.74;

interface ColorPaletteProps {
  selectedName: string;
  onSelect: (name: string) => void;
}

/** Two or three columns beside the canvas, or two rows under it in portrait. */
export function ColorPalette({ selectedName, onSelect }: ColorPaletteProps): ReactElement {
  const { scale, scaleTarget, isPortrait } = useTabletScale();
  const gap = scale(14);
  const minSize = scaleTarget(100);
  const groupSize = scale(100) >= 100 * MIN_FOUR_SWATCH_SCALE ? 4 : 3;
  return (
    <View className={isPortrait ? undefined : 'flex-row'} style={{ gap }}>
      {splitIntoGroups(PAINT_COLORS, groupSize).map((colors, index) => (
        <View key={index} className={isPortrait ? 'flex-row' : undefined} style={{ gap }}>
          {colors.map(({ name, value }) => (
            <TabletPressableCard
              key={name}
              accessibilityLabel={name === selectedName ? `${name}, selected` : name}
              className="flex-1 items-center justify-center"
              style={{ backgroundColor: value, padding: 0, minWidth: minSize, minHeight: minSize }}
              onPress={() => onSelect(name)}
            >
              {name === selectedName && <IconBox icon={Check} size={scale(58)} />}
            </TabletPressableCard>
          ))}
        </View>
      ))}
    </View>
  );
}
