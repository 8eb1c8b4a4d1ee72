import { usePreventRemove } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, TextInput, useWindowDimensions, View } from 'react-native';

import type { TabletRead } from '@/apis/generated';
import { AppText, MAX_FONT_SCALE } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { useUpgradePrompt } from '@/components/UpgradePrompt';
import { COLORS } from '@/config/tokens';
import { MESSAGE_BODY_MAX_LENGTH } from '@/domain/messages/outbox';
import { useMessageDraft } from '@/hooks/messages/useMessageDraft';

import { AttachmentPreview } from './AttachmentPreview';

const COUNTER_THRESHOLD = 50;

interface MessageComposerProps {
  tabletId: string;
  /** Undefined until it has loaded; the server then decides whether the tier allows media. */
  tablet: TabletRead | undefined;
}

export function MessageComposer({ tabletId, tablet }: MessageComposerProps): ReactElement {
  const draft = useMessageDraft(tabletId);
  const showUpgradePrompt = useUpgradePrompt(tabletId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isMediaLocked = tablet?.features.includes('media_messages') === false;
  const { fontScale } = useWindowDimensions();
  const { remainingLength } = draft;

  // Back, and Android's back button, close the menu before they leave the screen.
  usePreventRemove(isMenuOpen, () => setIsMenuOpen(false));

  function attachMedia(source: 'camera' | 'gallery', ...kinds: ('image' | 'video')[]): void {
    setIsMenuOpen(false);
    void draft.attachMedia({ source, kinds });
  }

  return (
    <View className="gap-2">
      {/* Not a sheet: iOS cannot present a picker while a modal is being dismissed. */}
      {isMenuOpen && (
        <SettingsCard>
          <SettingsRow
            label="Take a photo"
            icon={Camera}
            iconColor="blue"
            onPress={() => attachMedia('camera', 'image')}
          />
          <SettingsRow
            label="Record a video"
            description="Up to 60 seconds"
            icon={Video}
            iconColor="green"
            onPress={() => attachMedia('camera', 'video')}
          />
          <SettingsRow
            label="Choose from gallery"
            icon={Images}
            iconColor="orange"
            onPress={() => attachMedia('gallery', 'image', 'video')}
          />
        </SettingsCard>
      )}
      <AttachmentPreview
        media={draft.attachment}
        isPreparing={draft.isPreparing}
        onRemove={() => void draft.removeAttachment()}
      />
      {remainingLength <= COUNTER_THRESHOLD && (
        <AppText variant="caption" color={remainingLength < 0 ? 'red' : 'muted'} role="status">
          {remainingLength < 0
            ? `Too long by ${-remainingLength}. A message holds ${MESSAGE_BODY_MAX_LENGTH} characters.`
            : `${remainingLength} left`}
        </AppText>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={isMenuOpen ? X : Camera}
          label={isMenuOpen ? 'Close the attachment menu' : 'Add a photo or video'}
          color="blue"
          isDisabled={draft.isPreparing}
          onPress={() => {
            Keyboard.dismiss();
            if (isMediaLocked) showUpgradePrompt('photo and video messages');
            else setIsMenuOpen(!isMenuOpen);
          }}
        />
        <TextInput
          accessibilityLabel="Message"
          placeholder={draft.attachment ? 'Add a caption' : 'Message'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsMenuOpen(false)}
          cursorColor={COLORS.ink}
          multiline
          // A multiline input does not always shrink by itself once it is cleared.
          style={draft.body ? undefined : { height: 26 + 22 * Math.min(fontScale, MAX_FONT_SCALE) }}
          value={draft.body}
          onChangeText={draft.setBody}
          className="max-h-32 min-h-12 flex-1 rounded-control border-2 border-ink bg-surface px-3.5 py-[11px] font-medium text-[16px] text-ink placeholder:text-muted"
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color="green"
          isDisabled={!draft.canSend}
          onPress={() => void draft.sendDraft()}
        />
      </View>
    </View>
  );
}
