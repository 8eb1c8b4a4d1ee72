import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import QrCode from 'lucide-react-native/icons/qr-code';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabletRead, TabletSummaryRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { PlusPill } from '@/components/StatusPill';
import { formatTopAlertTitle } from '@/domain/alerts';
import { describeDisabledCalls, describePresence, isCaregiver } from '@/domain/tablets/status';
import { formatTime } from '@/domain/time';
import { useTabletOverview } from '@/hooks/tablets/useTabletOverview';
import { currentMinuteAtom } from '@/stores/clock';

import { useOpenReplacement } from '../management/useOpenReplacement';

/** Says "No alerts" only when the summary has loaded and the tablet is reporting. */
function getHeadline(
  tablet: TabletRead,
  summary: TabletSummaryRead | null | undefined,
  now: number,
): string {
  if (summary?.top_alert) return formatTopAlertTitle(summary.top_alert, tablet.timezone, now);
  if (!isCaregiver(tablet)) return `${tablet.recipient_name}'s tablet`;
  if (!tablet.is_online) return 'Check on the tablet';
  return summary ? 'No alerts' : 'Checking alerts…';
}

function CallControl({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const isLocked = !tablet.features.includes('calls');
  return (
    <>
      <View className="justify-center">
        <ActionButton
          label="Call"
          icon={Video}
          variant={isLocked ? 'secondary' : 'dark'}
          onPress={() => navigation.navigate('Call', { tabletId: tablet.id })}
        />
        {isLocked && (
          <View pointerEvents="none" className="absolute right-3">
            <PlusPill />
          </View>
        )}
      </View>
      {!isLocked && !tablet.auto_answer && (
        <AppText variant="caption">{describeDisabledCalls(tablet)}</AppText>
      )}
    </>
  );
}

export function TabletHeroCard({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const openReplacement = useOpenReplacement(tablet);
  const now = useAtomValue(currentMinuteAtom);
  const summary = useTabletOverview(tablet.id).data?.summary;
  const alertCount = summary?.open_alert_count ?? 0;
  const isHealthy = tablet.is_online && alertCount === 0;

  return (
    <Card isFeatured color={isHealthy ? 'green' : 'orange'} className="mb-1 gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={tablet.recipient_name} color="surface" />
        <View className="flex-1">
          <AppText variant="cardTitle">{getHeadline(tablet, summary, now)}</AppText>
          <AppText variant="caption">{describePresence(tablet, now)}</AppText>
          <AppText variant="caption" numberOfLines={1}>
            {formatTime(now, tablet.timezone)} for {tablet.recipient_name}
          </AppText>
        </View>
      </View>
      {alertCount > 0 && (
        <ActionButton
          label={`See ${formatCount(alertCount, 'alert')}`}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('TabletAlerts', { tabletId: tablet.id })}
        />
      )}
      {tablet.paired_at === null && isCaregiver(tablet) ? (
        <ActionButton
          label="Link a tablet"
          icon={QrCode}
          variant="dark"
          onPress={openReplacement}
        />
      ) : (
        <CallControl tablet={tablet} />
      )}
    </Card>
  );
}
