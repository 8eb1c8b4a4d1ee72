import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { getPaintColor, type PaintingGuide } from '@/domain/voice/companionContent';
import { useAnnouncement } from '@/hooks/useAnnouncer';

import { PromptPage } from '../PromptPage';
import { BrushStroke, CANVAS_VIEW_BOX } from './PaintingCanvas';
import { splitIntoGroups } from '@/domain/splitIntoGroups';

const PROMPT = 'What would you like to paint?';

interface GuidePickerProps {
  guides: PaintingGuide[];
  onSelect: (guide: PaintingGuide) => void;
  onBack: () => void;
}

function GuidePreview({ guide }: { guide: PaintingGuide }): ReactElement {
  const { scale } = useTabletScale();
  if (guide.steps.length === 0) return <IconBox icon={Palette} color="purple" size={scale(120)} />;
  return (
    <Svg width="100%" height="100%" viewBox={CANVAS_VIEW_BOX}>
      {guide.steps.map(({ color, outline }) => (
        <BrushStroke key={outline} color={getPaintColor(color)} path={outline} />
      ))}
    </Svg>
  );
}

export function GuidePicker({ guides, onSelect, onBack }: GuidePickerProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  useAnnouncement({ text: PROMPT });
  const rows = splitIntoGroups(guides, isPortrait ? 2 : 4);

  return (
    <PromptPage prompt={PROMPT} onBack={onBack}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row" style={{ gap: scale(24) }}>
          {row.map((guide) => (
            <TabletPressableCard
              key={guide.title}
              accessibilityLabel={guide.title}
              className="flex-1"
              style={{ padding: scale(14) }}
              onPress={() => onSelect(guide)}
            >
              <View className="flex-1 items-center justify-center">
                <GuidePreview guide={guide} />
              </View>
              <FittedText isBold isCentered maxLines={1}>
                {guide.title}
              </FittedText>
            </TabletPressableCard>
          ))}
        </View>
      ))}
    </PromptPage>
  );
}
