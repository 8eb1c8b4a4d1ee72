import { useSetAtom } from 'jotai';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { OutlinedSquare } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { usePairing } from '@/hooks/tablets/usePairing';
import { useServices } from '@/hooks/useServices';
import { isTabletModeAtom } from '@/stores/session';

import { PairingCodeCard } from './PairingCodeCard';

const STEPS = [
  { color: 'green', text: 'Sign in to Kinlight on your phone.' },
  { color: 'yellow', text: 'Tap + to add a tablet.' },
  { color: 'blue', text: 'Point the phone at this code.' },
] as const;

function PairingSteps(): ReactElement {
  const { scale } = useTabletScale();
  return (
    <View style={{ gap: scale(24) }}>
      {STEPS.map(({ color, text }, index) => (
        <View key={text} className="flex-row items-center" style={{ gap: scale(20) }}>
          <OutlinedSquare color={color} size={scale(72)}>
            <TabletText isBold hasTabularFigures>
              {index + 1}
            </TabletText>
          </OutlinedSquare>
          <TabletText className="flex-1">{text}</TabletText>
        </View>
      ))}
    </View>
  );
}

export function PairingScreen(): ReactElement {
  const pairing = usePairing();
  const setIsTabletMode = useSetAtom(isTabletModeAtom);
  const { scale, isPortrait } = useTabletScale();
  const { device, crashReporter } = useServices();

  // The caregiver needs a few minutes on the phone before scanning the code.
  useEffect(() => {
    device.setKeepAwake(true).catch(crashReporter.reportError);
    return () => void device.setKeepAwake(false).catch(crashReporter.reportError);
  }, [device, crashReporter]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void setIsTabletMode(false);
      return true;
    });
    return () => subscription.remove();
  }, [setIsTabletMode]);

  const backButton = (
    <TabletButton
      label="Back"
      icon={ArrowLeft}
      className="self-start"
      onPress={() => void setIsTabletMode(false)}
    />
  );

  return (
    <TabletPage color="purpleTint" testID="tablet-screen-pairing">
      <View className={isPortrait ? 'flex-1' : 'flex-1 flex-row'} style={{ gap: scale(36) }}>
        <View className={isPortrait ? '' : 'flex-1 justify-between'} style={{ gap: scale(28) }}>
          <View className="flex-row items-center" style={{ gap: scale(20) }}>
            <BrandMark size={scale(120)} />
            <FittedText role="heading" variant="headline" size={64} className="flex-1">
              {"Let's set up this tablet"}
            </FittedText>
          </View>
          <PairingSteps />
          {!isPortrait && backButton}
        </View>
        <View className="flex-1">
          <PairingCodeCard pairing={pairing} />
        </View>
        {isPortrait && backButton}
      </View>
    </TabletPage>
  );
}
