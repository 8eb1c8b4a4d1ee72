import { useAtom } from 'jotai';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';

import { useTabletScale } from '@/components/tablet/useTabletScale';
import { getPaintColor, type PaintingGuide } from '@/domain/voice/companionContent';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useSendPainting } from '@/hooks/voice/useSendPainting';
import { EMPTY_PAINTING, paintingsAtom, type Painting } from '@/stores/painting';

import { ChipButton } from '../ChipButton';
import { PromptPage } from '../PromptPage';
import { ColorPalette } from './ColorPalette';
import { PaintingCanvas } from './PaintingCanvas';

const DEFAULT_COLOR_NAME = 'Blue';
const FREE_PAINTING_TEXT = 'Paint anything you like, then send it to your family.';
const FAILURE_TEXT = "I couldn't send it. Your painting is safe, and you can try again.";

interface PaintingEditorProps {
  guide: PaintingGuide;
  onBack: () => void;
}

export function PaintingEditor({ guide, onBack }: PaintingEditorProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const [paintings, setPaintings] = useAtom(paintingsAtom);
  const { strokes, stepIndex } = paintings[guide.title] ?? EMPTY_PAINTING;
  const [chosenColorName, setChosenColorName] = useState<string | null>(null);
  const { status, sendPainting } = useSendPainting(guide.title);
  const isTapAllowed = useTapGuard(String(stepIndex));
  const pictureRef = useRef<Svg>(null);

  const step = guide.steps[stepIndex];
  const colorName = chosenColorName ?? step?.color ?? DEFAULT_COLOR_NAME;
  const instruction =
    status === 'failed' ? FAILURE_TEXT : (step?.instruction ?? FREE_PAINTING_TEXT);
  useAnnouncement({ text: instruction });

  function updatePainting(change: Partial<Painting>): void {
    setPaintings({ ...paintings, [guide.title]: { strokes, stepIndex, ...change } });
  }

  function advanceStep(): void {
    setChosenColorName(null);
    updatePainting({ stepIndex: stepIndex + 1 });
  }

  function submitPainting(): void {
    if (pictureRef.current) void sendPainting(pictureRef.current);
  }

  return (
    <PromptPage prompt={instruction} onBack={onBack}>
      <View className={isPortrait ? 'flex-1' : 'flex-1 flex-row'} style={{ gap: scale(20) }}>
        <ColorPalette selectedName={colorName} onSelect={setChosenColorName} />
        <PaintingCanvas
          pictureRef={pictureRef}
          strokes={strokes}
          color={getPaintColor(colorName)}
          outline={step?.outline}
          onStroke={(stroke) => updatePainting({ strokes: [...strokes, stroke] })}
        />
        <View
          className={isPortrait ? 'flex-row' : undefined}
          style={[{ gap: scale(20) }, !isPortrait && { width: scale(200) }]}
        >
          <ChipButton
            label="Undo"
            icon={Undo2}
            isDisabled={strokes.length === 0}
            onPress={() => updatePainting({ strokes: strokes.slice(0, -1) })}
          />
          {stepIndex < guide.steps.length - 1 ? (
            <ChipButton
              label="Next step"
              icon={ArrowRight}
              color="green"
              isDisabled={!isTapAllowed}
              onPress={advanceStep}
            />
          ) : (
            <ChipButton
              label={status === 'sending' ? 'Sending' : 'Send to family'}
              icon={Send}
              color="green"
              isDisabled={strokes.length === 0 || status === 'sending' || !isTapAllowed}
              onPress={submitPainting}
            />
          )}
        </View>
      </View>
    </PromptPage>
  );
}
