import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { recipientNameAtom } from '@/stores/tablet';

import { HelpButton } from '../help/HelpButton';

export function CheckInThanks(): ReactElement {
  const { scale, scaleTarget } = useTabletScale();
  const text = `Thank you, ${useAtomValue(recipientNameAtom)}`;
  useAnnouncement({ text });

  return (
    <TabletPage color="greenTint" headerEnd={<HelpButton />}>
      <View
        className="flex-1 items-center justify-center"
        style={{ gap: scale(24), paddingBottom: scaleTarget(96) }}
      >
        <IconBox icon={Check} color="green" size={scale(190)} />
        <FittedText role="heading" variant="headline" isCentered>
          {text}
        </FittedText>
        <TabletText>That was the last question.</TabletText>
      </View>
    </TabletPage>
  );
}
