import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pin from 'lucide-react-native/icons/pin';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/stores/toasts';

import { StepCard } from './StepCard';

function useSettingsAction(
  openPage: () => Promise<void>,
): ComponentProps<typeof StepCard>['action'] {
  const showToast = useShowToast();
  const showError = (): void =>
    showToast({ tone: 'error', message: "That page didn't open. Find it in the Settings app." });
  return {
    label: 'Open settings',
    icon: Settings,
    onPress: () => void openPage().catch(showError),
  };
}

export function ExactAlarmsStep(): ReactElement {
  const { device } = useServices();
  return (
    <StepCard
      icon={AlarmClock}
      iconColor="yellow"
      title="Keep reminders on time"
      instructions={`Turn on "Alarms & reminders" for Kinlight. Without it, Android can delay a reminder when Kinlight isn't on screen. Android 11 and older need nothing here.`}
      action={useSettingsAction(() => device.openExactAlarmSettings())}
    />
  );
}

export function PinningStep(): ReactElement {
  const { device } = useServices();
  return (
    <StepCard
      icon={Pin}
      iconColor="green"
      title="Pin the screen"
      instructions={[
        '1. In Security settings, turn on App pinning.',
        '2. Come back here and open Recent apps.',
        "3. Tap Kinlight's icon, then Pin.",
      ].join('\n')}
      action={useSettingsAction(() => device.openSecuritySettings())}
    />
  );
}

export function GuidedAccessStep(): ReactElement {
  return (
    <StepCard
      icon={Pin}
      iconColor="green"
      title="Start Guided Access"
      instructions={[
        '1. In Settings, Accessibility, turn on Guided Access.',
        '2. Set its Display Auto-Lock to Never.',
        '3. Come back here and triple-click the top or Home button.',
        '4. Tap Start.',
      ].join('\n')}
    />
  );
}

export function SafetyStep(): ReactElement {
  return (
    <StepCard
      icon={PlugZap}
      iconColor="orange"
      title="Before you go"
      instructions={[
        '• Leave the tablet plugged in.',
        '• After a restart, open Kinlight and lock it to the screen again.',
        "• Kinlight doesn't call emergency services or detect falls.",
        '• To return here, hold the clock for 5 seconds.',
      ].join('\n')}
    />
  );
}
