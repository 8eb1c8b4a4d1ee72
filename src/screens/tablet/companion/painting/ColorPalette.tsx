import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { PAINT_COLORS } from '@/domain/voice/companionContent';

const COLOR_GROUPS = [PAINT_COLORS.slice(0, 4), PAINT_COLORS.slice(4)];

interface ColorPaletteProps {
  selectedName: string;
  onSelect: (name: string) => void;
}

/** Two columns beside the canvas, or two rows under it in portrait. */
export function ColorPalette({ selectedName, onSelect }: ColorPaletteProps): ReactElement {
  const { scale, scaleTarget, isPortrait } = useTabletScale();
  const gap = scale(14);
  const minSize = scaleTarget(100);
  return (
    <View className={isPortrait ? undefined : 'flex-row'} style={{ gap }}>
      {COLOR_GROUPS.map((colors, index) => (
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
