import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';

import { HelpButton } from '../help/HelpButton';

interface PromptPageProps {
  prompt: string;
  onBack: () => void;
  children: ReactNode;
}

/** A page of Sunny's with one line of guidance: between Back and Help, or under them in portrait. */
export function PromptPage({ prompt, onBack, children }: PromptPageProps): ReactElement {
  const { scale, scaleTarget, isPortrait } = useTabletScale();
  const promptHeight = scaleTarget(104);
  const promptBox = (
    <View
      className={isPortrait ? undefined : 'flex-1'}
      style={{ height: promptHeight, paddingHorizontal: scale(4) }}
    >
      <FittedText isBold isCentered isFilling size={40}>
        {prompt}
      </FittedText>
    </View>
  );

  return (
    <TabletPage
      color="purpleTint"
      header={
        <>
          <TabletButton label="Back" icon={ArrowLeft} onPress={onBack} />
          {!isPortrait && promptBox}
        </>
      }
      headerEnd={<HelpButton />}
    >
      {isPortrait && promptBox}
      {children}
    </TabletPage>
  );
}
