import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import { useTabletScale } from '@/components/tablet/useTabletScale';

import { GuardedButton } from '../GuardedButton';
import { RecipientPage } from '../RecipientPage';

interface PromptPageProps {
  prompt: string;
  onBack: () => void;
  children: ReactNode;
}

/** A page of Sunny's with one line of guidance: between Back and Help, or under them in portrait. */
export function PromptPage({ prompt, onBack, children }: PromptPageProps): ReactElement {
  const { scaleTarget, isPortrait } = useTabletScale();
  return (
    <RecipientPage
      color="purpleTint"
      header={<GuardedButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      title={isPortrait ? undefined : prompt}
    >
      {isPortrait && (
        <View style={{ height: scaleTarget(104) }}>
          <FittedText role="heading" variant="tile" isCentered isFilling>
            {prompt}
          </FittedText>
        </View>
      )}
      {children}
    </RecipientPage>
  );
}
