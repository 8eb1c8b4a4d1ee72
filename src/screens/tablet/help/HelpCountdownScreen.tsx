import { useAtomValue, useSetAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { SECOND_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useTapGuard } from '@/hooks/useTapGuard';
import { lastTouchAtAtom } from '@/stores/activity';
import { nowAtom } from '@/stores/clock';
import { activeHelpRequestAtom, cancelHelpAtom } from '@/stores/help';

export function HelpCountdownScreen(): ReactElement {
  const { scale } = useTabletScale();
  const now = useAtomValue(nowAtom);
  const requestedAt = useAtomValue(activeHelpRequestAtom)?.requestedAt ?? now;
  const cancelHelp = useSetAtom(cancelHelpAtom);
  // Cancel appears where Home's Help tile was, and someone in distress keeps pressing there.
  const isTapAllowed = useTapGuard('helpCountdown', useAtomValue(lastTouchAtAtom));
  useAnnouncement({ text: 'Asking your family for help. Tap Cancel to stop.' });

  return (
    <TabletPage color="missedFill">
      <View className="flex-1 items-center justify-center" style={{ gap: scale(32) }}>
        <TabletText role="heading" variant="headline" className="text-center">
          Asking your family for help
        </TabletText>
        <View
          role="timer"
          className="items-center justify-center rounded-full border-[3px] border-ink bg-red"
          style={{ width: scale(280), height: scale(280) }}
        >
          <TabletText variant="clock" color="surface">
            {Math.ceil((requestedAt - now) / SECOND_MS)}
          </TabletText>
        </View>
      </View>
      <TabletButton
        label="Cancel"
        icon={X}
        size="huge"
        isDisabled={!isTapAllowed}
        onPress={cancelHelp}
      />
    </TabletPage>
  );
}
