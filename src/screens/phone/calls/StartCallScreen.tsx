import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Moon from 'lucide-react-native/icons/moon';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { IconBox } from '@/components/IconBox';
import { QueryState } from '@/components/QueryState';
import { UpgradeCard } from '@/components/UpgradePrompt';
import { isNightTime } from '@/domain/tablet/night';
import { describeDisabledCalls } from '@/domain/tablets/status';
import { formatLocalTime, getLocalTime } from '@/domain/time';
import { useTablet } from '@/hooks/tablets/useTablet';
import { startCallAtom } from '@/stores/call';
import { currentMinuteAtom } from '@/stores/clock';

/** Starts the call at once by day, and after a warning at night. */
function CallStarter({ tablet }: { tablet: TabletRead }): ReactNode {
  const navigation = useNavigation();
  const startCall = useSetAtom(startCallAtom);
  const localTime = getLocalTime(useAtomValue(currentMinuteAtom), tablet.timezone);
  const isNight = isNightTime(localTime, tablet.night_start, tablet.night_end);
  const isUnlocked = tablet.features.includes('calls');
  // Decided once, so that a later upgrade, approval or morning does not start a call unasked.
  const [isImmediate] = useState(isUnlocked && tablet.auto_answer && !isNight);
  const name = tablet.recipient_name;

  /** `PhoneCallHost` shows the call above the screen that opened this one. */
  function callTablet(): void {
    startCall({ tablet_id: tablet.id }, name);
    if (navigation.canGoBack()) navigation.goBack();
  }

  function openMessages(): void {
    if (navigation.canGoBack()) navigation.goBack();
    navigation.navigate('Messages', { tabletId: tablet.id });
  }

  const callOnMount = useEffectEvent(callTablet);
  useEffect(() => {
    if (isImmediate) callOnMount();
  }, [isImmediate]);

  if (isImmediate) return null;
  if (!isUnlocked) return <UpgradeCard tabletId={tablet.id} featureName="video calls" />;
  if (!tablet.auto_answer) {
    const action = { label: 'Send a message', onPress: openMessages };
    return <EmptyState icon={VideoOff} message={describeDisabledCalls(tablet)} action={action} />;
  }
  if (!isNight) {
    const action = { label: `Call ${name}`, onPress: callTablet };
    return (
      <EmptyState icon={Video} iconColor="green" message="You can call now." action={action} />
    );
  }
  return (
    <>
      <Card color="purple" isFeatured className="gap-3 p-5">
        <IconBox icon={Moon} size={56} />
        <AppText role="heading" variant="heading">
          {`${name} may be asleep`}
        </AppText>
        <AppText>
          {`It's ${formatLocalTime(localTime)} there, and night mode is on until ${formatLocalTime(tablet.night_end)}. The tablet will light up, ring and answer by itself.`}
        </AppText>
        <ActionButton label="Call anyway" icon={Video} variant="dark" onPress={callTablet} />
      </Card>
      <ActionButton
        label="Send a message"
        icon={MessageSquare}
        variant="secondary"
        onPress={openMessages}
      />
      <AppText variant="caption" color="muted" className="text-center">
        A message waits until the morning.
      </AppText>
    </>
  );
}

export function StartCallScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  return (
    <DetailPage title="Call">
      <QueryState query={useTablet(tabletId)}>
        {(tablet) => <CallStarter tablet={tablet} />}
      </QueryState>
    </DetailPage>
  );
}
