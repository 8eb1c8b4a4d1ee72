import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { conversationAtom, sunnyStateAtom } from '@/stores/conversation';

import { LONG_TEXT_LENGTH, PagedText } from '../PagedText';

/** The recipient's words while they are heard or considered, and Sunny's otherwise. */
export function Caption({ isFilling }: { isFilling: boolean }): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { reply, transcript } = useAtomValue(conversationAtom);
  const isListening = useAtomValue(sunnyStateAtom) === 'listening';
  const sunnyText = reply.text ?? (isListening ? "I'm listening." : 'What would you like to do?');
  const maxLineCount = isPortrait ? 3 : 2;

  if (isFilling && !transcript && sunnyText.length > LONG_TEXT_LENGTH) {
    return <PagedText key={sunnyText} text={sunnyText} flex={1} />;
  }
  return (
    <TabletCard className={isFilling ? 'flex-1' : undefined} style={{ paddingVertical: scale(14) }}>
      <FittedText
        isBold
        isCentered
        isFilling={isFilling}
        canGrow={!isFilling}
        maxLines={isFilling ? undefined : maxLineCount}
        size={isFilling ? 46 : 38}
        color={transcript ? 'muted' : 'ink'}
      >
        {transcript ? `“${transcript}”` : sunnyText}
      </FittedText>
    </TabletCard>
  );
}
