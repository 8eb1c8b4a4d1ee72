import { atom, useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { TabletButton } from '@/components/tablet/TabletButton';
import { SECOND_MS } from '@/domain/time';
import { describeTimer, isTimerAcknowledgment, type Timer } from '@/domain/voice/timers';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useVoiceAnswer } from '@/hooks/voice/useVoiceAnswer';
import { nowAtom } from '@/stores/clock';
import { recipientNameAtom } from '@/stores/tablet';
import { deleteTimersAtom, ringingTimerAtom } from '@/stores/timers';

import { NoticePage } from '../NoticePage';
import { VoiceHint } from '@/components/tablet/VoiceHint';
import { recordDismissalAtom } from '@/stores/activity';

const RING_INTERVAL_MS = 20 * SECOND_MS;

const ringCountAtom = atom((get) =>
  Math.floor((get(nowAtom) - (get(ringingTimerAtom)?.endsAt ?? 0)) / RING_INTERVAL_MS),
);

function RingingTimer({ timer }: { timer: Timer }): ReactElement {
  const recipientName = useAtomValue(recipientNameAtom);
  const deleteTimers = useSetAtom(deleteTimersAtom);
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const stopTimer = (): void => {
    recordDismissal();
    void deleteTimers([timer.id]);
  };
  const description = `${describeTimer(timer)} is done.`;
  useAnnouncement(
    { text: `${recipientName}, your ${description}`, hasChime: true },
    useAtomValue(ringCountAtom),
  );
  const isVoiceAvailable = useVoiceAnswer((transcript) => {
    const isAcknowledged = isTimerAcknowledgment(transcript);
    if (isAcknowledged) stopTimer();
    return isAcknowledged;
  });

  return (
    <NoticePage
      color="blueTint"
      header={isVoiceAvailable && <VoiceHint tapHint="Tap Stop" />}
      icon={TimerIcon}
      iconColor="blue"
      title="Time's up"
      message={`Your ${description}`}
    >
      <TabletButton label="Stop" icon={Check} color="green" size="huge" onPress={stopTimer} />
    </NoticePage>
  );
}

export function TimerScreen(): ReactElement | null {
  const timer = useAtomValue(ringingTimerAtom);
  return timer && <RingingTimer key={timer.id} timer={timer} />;
}
