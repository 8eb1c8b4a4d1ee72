import { useAtomValue, useSetAtom } from 'jotai';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useConversation } from '@/hooks/voice/useConversation';
import { conversationAtom, startTurnAtom } from '@/stores/conversation';

import { ChipButton, useChipWidth } from './ChipButton';

const SUGGESTION_COLORS = ['green', 'yellow', 'blue'] as const;

export function SuggestionButtons({ suggestions }: { suggestions: string[] }): ReactElement {
  const { scale, scaleTarget, isPortrait } = useTabletScale();
  const chipWidth = useChipWidth();
  const { submitUtterance } = useConversation();
  const startTurn = useSetAtom(startTurnAtom);
  const { reply, status } = useAtomValue(conversationAtom);
  const isTapAllowed = useTapGuard(String(reply.text));

  return (
    <View className={isPortrait ? undefined : 'flex-row'} style={{ gap: scale(20) }}>
      {suggestions.map((suggestion, index) => (
        <TabletPressableCard
          key={index}
          accessibilityLabel={suggestion}
          color={SUGGESTION_COLORS[index]}
          className={isPortrait ? 'justify-center' : 'flex-1 justify-center'}
          style={{ minHeight: scaleTarget(isPortrait ? 96 : 130), padding: scale(12) }}
          isDisabled={status === 'thinking' || !isTapAllowed}
          onPress={() => void submitUtterance(suggestion)}
        >
          <FittedText isBold isCentered size={38}>
            {suggestion}
          </FittedText>
        </TabletPressableCard>
      ))}
      <ChipButton
        label="Back"
        icon={ArrowLeft}
        isStacked={!isPortrait}
        className=""
        style={!isPortrait && { width: chipWidth }}
        onPress={() => startTurn({ reply: {} })}
      />
    </View>
  );
}
