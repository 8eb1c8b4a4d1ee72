import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { useAnnouncer } from '@/hooks/useAnnouncer';
import { recipientNameAtom, tabletSettingsAtom } from '@/stores/tablet';

import { StepCard } from './StepCard';

export function SoundTestStep(): ReactElement {
  const { announce } = useAnnouncer();
  const recipientName = useAtomValue(recipientNameAtom);
  const { volume } = useAtomValue(tabletSettingsAtom);
  const text = `Hello ${recipientName}. This is how your reminders will sound.`;

  return (
    <StepCard
      icon={Volume2}
      iconColor="orange"
      title="Test the sound"
      instructions={`Check that ${recipientName} hears the chime and the voice from their usual seat. The volume is held at ${volume}%. Change it in Settings on your phone.`}
      action={{
        label: 'Play sound',
        icon: Play,
        onPress: () => void announce({ text, hasChime: true }),
      }}
    />
  );
}
