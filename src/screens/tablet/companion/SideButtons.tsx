import { useAtomValue, useSetAtom } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { SECOND_MS } from '@/domain/time';
import { formatCountdown, listRunningTimers } from '@/domain/voice/timers';
import { useConversation } from '@/hooks/voice/useConversation';
import { nowAtom } from '@/stores/clock';
import { listenForCommandAtom, startTurnAtom } from '@/stores/conversation';
import { timersAtom } from '@/stores/timers';
import { isVoiceInputAllowedAtom } from '@/stores/voice';

import { ChipButton } from './ChipButton';

export function InputButtons(): ReactElement {
  const isVoiceInputAllowed = useAtomValue(isVoiceInputAllowedAtom);
  const listenForCommand = useSetAtom(listenForCommandAtom);
  const startTurn = useSetAtom(startTurnAtom);
  return (
    <>
      {isVoiceInputAllowed && <ChipButton label="Speak" icon={Mic} onPress={listenForCommand} />}
      <ChipButton label="Type" icon={Keyboard} onPress={() => startTurn({ view: 'typing' })} />
    </>
  );
}

export function ShortcutButtons(): ReactElement {
  const { submitUtterance } = useConversation();
  const now = useAtomValue(nowAtom);
  const [timer] = listRunningTimers(useAtomValue(timersAtom), now);
  const remainingS =
    timer && Math.min(Math.ceil((timer.endsAt - now) / SECOND_MS), timer.durationS);
  return (
    <>
      <ChipButton
        label={remainingS ? formatCountdown(remainingS) : 'Timer'}
        accessibilityLabel="Timer"
        icon={Timer}
        color={timer ? 'yellow' : 'surface'}
        onPress={() => void submitUtterance(timer ? 'Check my timer' : 'Set a timer')}
      />
      <ChipButton
        label="Today"
        icon={CalendarDays}
        onPress={() => void submitUtterance("What's on today?")}
      />
    </>
  );
}
