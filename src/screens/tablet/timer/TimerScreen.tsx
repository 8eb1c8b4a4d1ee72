import { atom, useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { SECOND_MS } from '@/domain/time';
import { describeTimer, isTimerAcknowledgment, type Timer } from '@/domain/voice/timers';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useVoiceAnswer } from '@/hooks/voice/useVoiceAnswer';
import { nowAtom } from '@/stores/clock';
import { recipientNameAtom } from '@/stores/tablet';
import { deleteTimersAtom, ringingTimerAtom } from '@/stores/timers';

import { HelpButton } from '../help/HelpButton';

const RING_INTERVAL_MS = 20 * SECOND_MS;

const ringCountAtom = atom((get) =>
  Math.floor((get(nowAtom) - (get(ringingTimerAtom)?.endsAt ?? 0)) / RING_INTERVAL_MS),
);

function RingingTimer({ timer }: { timer: Timer }): ReactElement {
  const { scale } = useTabletScale();
  const recipientName = useAtomValue(recipientNameAtom);
  const deleteTimers = useSetAtom(deleteTimersAtom);
  const stopTimer = (): void => void deleteTimers([timer.id]);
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
    <TabletPage
      color="blueTint"
      header={isVoiceAvailable && <TabletText>Tap Stop, or say it</TabletText>}
      headerEnd={<HelpButton />}
    >
      <TabletCard className="flex-1 items-center justify-center" style={{ gap: scale(12) }}>
        <IconBox icon={TimerIcon} color="blue" size={scale(130)} />
        <TabletText role="heading" variant="headline">
          Time&apos;s up
        </TabletText>
        <FittedText isCentered size={42}>{`Your ${description}`}</FittedText>
      </TabletCard>
      <TabletButton label="Stop" icon={Check} color="green" size="huge" onPress={stopTimer} />
    </TabletPage>
  );
}

export function TimerScreen(): ReactElement | null {
  const timer = useAtomValue(ringingTimerAtom);
  return timer && <RingingTimer key={timer.id} timer={timer} />;
}
