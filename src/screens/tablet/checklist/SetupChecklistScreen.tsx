import { useAtom, useSetAtom } from 'jotai';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletButton } from '@/components/tablet/TabletButton';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { useServices } from '@/hooks/useServices';
import { isSetupFinishedAtom, setupStepIndexAtom } from '@/stores/setupChecklist';

import { HomeButton } from '../HomeButton';
import { PermissionsStep } from './PermissionsStep';
import { SoundTestStep } from './SoundTestStep';
import { SpeechLanguageStep } from './SpeechLanguageStep';
import { ExactAlarmsStep, GuidedAccessStep, PinningStep, SafetyStep } from './SystemSteps';
import { RecipientPage } from '../RecipientPage';

const COMMON_STEPS = [PermissionsStep, SoundTestStep, SpeechLanguageStep];
const STEPS = {
  android: [...COMMON_STEPS, ExactAlarmsStep, PinningStep, SafetyStep],
  ios: [...COMMON_STEPS, GuidedAccessStep, SafetyStep],
};

export function SetupChecklistScreen(): ReactElement {
  const { scale } = useTabletScale();
  const chooseScreen = useChooseScreen();
  const steps = STEPS[useServices().device.operatingSystem];
  const [stepIndex, setStepIndex] = useAtom(setupStepIndexAtom);
  const setIsSetupFinished = useSetAtom(isSetupFinishedAtom);
  const Step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  async function finishSetup(): Promise<void> {
    await setIsSetupFinished(true);
    chooseScreen(null);
    setStepIndex(0);
  }

  return (
    <RecipientPage
      color="purpleTint"
      header={<HomeButton />}
      title={`Caregiver setup\nStep ${stepIndex + 1} of ${steps.length}`}
    >
      {Step && <Step />}
      <View className="flex-row" style={{ gap: scale(20) }}>
        {stepIndex > 0 && (
          <TabletButton label="Back" icon={ArrowLeft} onPress={() => setStepIndex(stepIndex - 1)} />
        )}
        <TabletButton
          label={isLastStep ? 'Finish' : 'Next'}
          icon={isLastStep ? Check : ArrowRight}
          color="green"
          className="flex-1"
          onPress={isLastStep ? () => void finishSetup() : () => setStepIndex(stepIndex + 1)}
        />
      </View>
    </RecipientPage>
  );
}
