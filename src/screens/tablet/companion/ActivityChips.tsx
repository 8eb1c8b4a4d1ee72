import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Laugh from 'lucide-react-native/icons/laugh';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Palette from 'lucide-react-native/icons/palette';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useConversation } from '@/hooks/voice/useConversation';

import { ChipButton } from './ChipButton';

const ACTIVITIES = [
  { label: 'Chat', icon: MessageCircle, color: 'green', setName: 'chat' },
  { label: 'Jokes', icon: Laugh, color: 'yellow', setName: 'joke' },
  { label: 'Trivia', icon: CircleQuestionMark, color: 'blue', setName: 'trivia' },
  { label: 'Brain teaser', icon: Puzzle, color: 'orange', setName: 'teaser' },
  { label: 'Painting', icon: Palette, color: 'purple', setName: null },
] as const;

export function ActivityChips(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { startActivity } = useConversation();
  return (
    <View className="flex-row flex-wrap" style={{ gap: scale(20) }}>
      {ACTIVITIES.map(({ setName, ...button }) => (
        <ChipButton
          key={button.label}
          {...button}
          className="grow"
          style={{ flexBasis: isPortrait ? '28%' : 'auto', minWidth: scale(200) }}
          onPress={() =>
            void startActivity(
              setName ? { type: 'present_item', setName } : { type: 'start_painting' },
            )
          }
        />
      ))}
    </View>
  );
}
