import { act } from '@testing-library/react-native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useVoiceRuntime } from '@/hooks/voice/useVoiceRuntime';
import { CompanionScreen } from '@/screens/tablet/companion/CompanionScreen';
import { TimerScreen } from '@/screens/tablet/timer/TimerScreen';
import { activeScreenAtom } from '@/stores/activeScreen';

import { createTestTablet } from './createTestTablet';

function SunnyScreens() {
  useVoiceRuntime();
  const activeScreen = useAtomValue(activeScreenAtom);
  if (activeScreen === 'timer') return <TimerScreen />;
  return activeScreen === 'companion' ? <CompanionScreen /> : null;
}

/** A tablet with the voice runtime and Sunny's screens, and no other feature running. */
export async function renderSunny(
  options?: Parameters<typeof createTestTablet>[0],
  overlay?: ReactNode,
) {
  const app = await createTestTablet(options);
  const view = app.render(
    <>
      <SunnyScreens />
      {overlay}
    </>,
  );
  await act(async () => undefined);
  const { speechRecognition: microphone, speechSynthesis } = app.services;
  return {
    ...app,
    microphone,
    unmount: view.unmount,
    say: (transcript: string) => act(async () => void microphone.say(transcript)),
    getActiveScreen: () => app.store.get(activeScreenAtom),
    getLastSpokenText: () => speechSynthesis.speak.mock.lastCall?.[0],
    /** Makes the next speech last until the returned function is called. */
    holdSpeech() {
      let finishSpeech = () => {};
      speechSynthesis.speak.mockReturnValueOnce(new Promise((resolve) => (finishSpeech = resolve)));
      return () => act(async () => finishSpeech());
    },
  };
}
