import { useAtomValue } from 'jotai';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { TabletPill } from '@/components/tablet/TabletPill';
import { WAKE_PHRASE } from '@/domain/voice/wakePhrase';
import { sunnyStateAtom } from '@/stores/conversation';
import { isHandsFreeAtom } from '@/stores/voice';

const PILLS = {
  idle: { label: 'Ready', icon: Sun, color: 'surface' },
  listening: { label: 'Listening', icon: Mic, color: 'green' },
  thinking: { label: 'Thinking', icon: Ellipsis, color: 'yellow' },
  speaking: { label: 'Speaking', icon: AudioLines, color: 'ink' },
} as const;

export function StatePill(): ReactElement {
  const state = useAtomValue(sunnyStateAtom);
  const isHandsFree = useAtomValue(isHandsFreeAtom);
  if (state === 'idle' && isHandsFree) {
    return <TabletPill testID="sunny-state" color="surface" label={`Say “${WAKE_PHRASE}”`} />;
  }
  return <TabletPill testID="sunny-state" {...PILLS[state]} />;
}
