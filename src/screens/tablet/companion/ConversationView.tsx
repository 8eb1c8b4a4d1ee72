import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { conversationAtom, sunnyStateAtom } from '@/stores/conversation';
import { isCompanionEnabledAtom } from '@/stores/voice';

import { HelpButton } from '../help/HelpButton';
import { HomeButton } from '../HomeButton';
import { ActivityChips } from './ActivityChips';
import { FittedFace } from './FittedFace';
import { InputButtons, ShortcutButtons } from './SideButtons';
import { StatePill } from './StatePill';
import { SuggestionButtons } from './SuggestionButtons';

/** A longer caption does not fit under the face, and goes beside it. */
const MAX_SHORT_CAPTION_LENGTH = 100;

function useCaption(): { caption: string; isTranscript: boolean } {
  const { reply, transcript } = useAtomValue(conversationAtom);
  const isListening = useAtomValue(sunnyStateAtom) === 'listening';
  if (transcript) return { caption: `“${transcript}”`, isTranscript: true };
  const prompt = isListening ? "I'm listening." : 'What would you like to do?';
  return { caption: reply.text ?? prompt, isTranscript: false };
}

export function ConversationView(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { text = '', suggestions = [] } = useAtomValue(conversationAtom).reply;
  const isCompanionEnabled = useAtomValue(isCompanionEnabledAtom);
  const { caption, isTranscript } = useCaption();
  const isDetailed = suggestions.length > 0 || text.length > MAX_SHORT_CAPTION_LENGTH;
  const gap = scale(20);

  const captionCard = (
    <TabletCard
      testID="sunny-caption"
      aria-live="polite"
      className={isDetailed ? 'flex-1' : undefined}
      style={{ paddingVertical: scale(14) }}
    >
      <FittedText
        isBold
        isCentered
        isFilling={isDetailed}
        maxLines={isDetailed ? undefined : 2 + Number(isPortrait)}
        size={isDetailed ? 46 : 38}
        color={isTranscript ? 'muted' : 'ink'}
      >
        {caption}
      </FittedText>
    </TabletCard>
  );

  return (
    <TabletPage
      color="purpleTint"
      header={
        <>
          <HomeButton />
          <View className="flex-1 items-center">
            <StatePill />
          </View>
        </>
      }
      headerEnd={<HelpButton />}
    >
      {isPortrait ? (
        <>
          <FittedFace className="flex-1" />
          {captionCard}
          <View className="flex-row" style={{ gap }}>
            <InputButtons />
            {!isDetailed && <ShortcutButtons />}
          </View>
        </>
      ) : isDetailed ? (
        <View className="flex-1 flex-row" style={{ gap }}>
          <FittedFace style={{ width: scale(230) }} />
          {captionCard}
          <View style={{ gap, width: scale(150) }}>
            <InputButtons />
          </View>
        </View>
      ) : (
        <>
          <View className="flex-1 flex-row" style={{ gap }}>
            <View className="flex-row self-center" style={{ gap, width: scale(360) }}>
              <InputButtons />
            </View>
            <FittedFace className="flex-1" style={{ marginVertical: -scale(18) }} />
            <View className="flex-row self-center" style={{ gap, width: scale(360) }}>
              <ShortcutButtons />
            </View>
          </View>
          {captionCard}
        </>
      )}
      {suggestions.length > 0 ? (
        <SuggestionButtons suggestions={suggestions} />
      ) : (
        isCompanionEnabled && <ActivityChips />
      )}
    </TabletPage>
  );
}
