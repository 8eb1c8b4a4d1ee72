import { useAtomValue, useSetAtom } from 'jotai';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { COLORS, FONT_FAMILIES, MIN_TARGET_SIZES } from '@/config/tokens';
import { useConversation } from '@/hooks/voice/useConversation';
import { recordTouchAtom } from '@/stores/activity';
import { conversationAtom, updateConversationAtom } from '@/stores/conversation';

import { FittedFace } from './FittedFace';
import { PromptPage } from './PromptPage';

const MAX_TYPED_LENGTH = 300;

/** The controls stay in the top third of the screen, above any keyboard. */
export function TypingView(): ReactElement {
  const { scale, scaleFont } = useTabletScale();
  const { typedText, reply } = useAtomValue(conversationAtom);
  const updateConversation = useSetAtom(updateConversationAtom);
  const recordTouch = useSetAtom(recordTouchAtom);
  const { submitUtterance } = useConversation();
  const utterance = typedText.trim();

  function submitTypedText(): void {
    if (!utterance) return;
    updateConversation({ typedText: '' });
    void submitUtterance(utterance);
  }

  return (
    <PromptPage
      prompt={(reply.question && reply.text) ?? 'Type to Sunny'}
      onBack={() => updateConversation({ view: 'face' })}
    >
      <View className="flex-row" style={{ gap: scale(24) }}>
        <TabletCard className="flex-1" style={{ padding: 0 }}>
          <TextInput
            autoFocus
            allowFontScaling={false}
            accessibilityLabel="Your message to Sunny"
            placeholder="Ask or say anything"
            placeholderTextColor={COLORS.muted}
            returnKeyType="send"
            disableFullscreenUI
            maxLength={MAX_TYPED_LENGTH}
            value={typedText}
            onChangeText={(text) => {
              // The keyboard's touches never reach the app, which would take typing for idleness.
              recordTouch();
              updateConversation({ typedText: text });
            }}
            onSubmitEditing={submitTypedText}
            style={{
              flexGrow: 1,
              minHeight: MIN_TARGET_SIZES.tablet,
              borderRadius: scale(28),
              paddingHorizontal: scale(28),
              color: COLORS.ink,
              fontFamily: FONT_FAMILIES.medium,
              fontSize: scaleFont(38),
            }}
          />
        </TabletCard>
        <TabletButton
          label="Send"
          icon={Send}
          color="green"
          isDisabled={!utterance}
          onPress={submitTypedText}
        />
      </View>
      <FittedFace className="flex-1" />
    </PromptPage>
  );
}
