import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTabletScale } from '@/components/tablet/useTabletScale';
import { conversationAtom } from '@/stores/conversation';
import { isCompanionEnabledAtom } from '@/stores/voice';

import { HomeButton } from '../HomeButton';
import { ActivityChips } from './ActivityChips';
import { Caption } from './Caption';
import { FittedFace } from './FittedFace';
import { InputButtons, ShortcutButtons } from './SideButtons';
import { StatePill } from './StatePill';
import { SuggestionButtons } from './SuggestionButtons';
import { RecipientPage } from '../RecipientPage';
import { useChipWidth } from './ChipButton';

/** A longer caption does not fit under the face, and goes beside it. */
const MAX_SHORT_CAPTION_LENGTH = 100;

/** The face with its caption and buttons. `isDetailed` gives the caption most of the room. */
function FaceArea({ isDetailed }: { isDetailed: boolean }): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const chipWidth = useChipWidth();
  const gap = scale(20);
  const sideWidth = Math.max(scale(360), 2 * chipWidth + gap);

  if (isPortrait) {
    return (
      <>
        <FittedFace className="flex-1" />
        <Caption isFilling={isDetailed} />
        <View className="flex-row" style={{ gap }}>
          <InputButtons />
          {!isDetailed && <ShortcutButtons />}
        </View>
      </>
    );
  }
  if (isDetailed) {
    return (
      <View className="flex-1 flex-row" style={{ gap }}>
        <FittedFace style={{ width: scale(230) }} />
        <Caption isFilling />
        <View style={{ gap, width: chipWidth }}>
          <InputButtons />
        </View>
      </View>
    );
  }
  return (
    <>
      <View className="flex-1 flex-row" style={{ gap }}>
        <View className="flex-row self-center" style={{ gap, width: sideWidth }}>
          <InputButtons />
        </View>
        <FittedFace className="flex-1" style={{ marginVertical: -scale(18) }} />
        <View className="flex-row self-center" style={{ gap, width: sideWidth }}>
          <ShortcutButtons />
        </View>
      </View>
      <Caption isFilling={false} />
    </>
  );
}

export function ConversationView(): ReactElement {
  const { text = '', suggestions = [] } = useAtomValue(conversationAtom).reply;
  const isCompanionEnabled = useAtomValue(isCompanionEnabledAtom);
  const hasSuggestions = suggestions.length > 0;

  return (
    <RecipientPage
      color="purpleTint"
      header={
        <>
          <HomeButton />
          <View className="flex-1 items-center">
            <StatePill />
          </View>
        </>
      }
    >
      <FaceArea isDetailed={hasSuggestions || text.length > MAX_SHORT_CAPTION_LENGTH} />
      {hasSuggestions && <SuggestionButtons suggestions={suggestions} />}
      {!hasSuggestions && isCompanionEnabled && <ActivityChips />}
    </RecipientPage>
  );
}
