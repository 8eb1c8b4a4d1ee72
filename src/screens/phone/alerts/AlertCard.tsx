import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AlertRead } from '@/apis/generated/types.gen';
import { getErrorMessage } from '@/common/errors';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Notice } from '@/components/Notice';
import { StatusPill } from '@/components/StatusPill';
import { formatAlertAge } from '@/domain/alerts';
import { useAlertAcknowledgement } from '@/hooks/alerts/useAlerts';
import { currentMinuteAtom } from '@/stores/clock';

import { ALERT_KIND_STYLES } from './alertKindStyles';

function AlertActions({ alert }: { alert: AlertRead }): ReactElement {
  const navigation = useNavigation();
  const { acknowledge, isPending, error } = useAlertAcknowledgement(alert.id);
  const { link } = ALERT_KIND_STYLES[alert.kind];
  const linkParams = { tabletId: alert.tablet_id, localDate: alert.local_date };

  return (
    <>
      {error ? <Notice tone="missed" message={getErrorMessage(error)} /> : null}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          label="I'm on it"
          variant="dark"
          isCompact
          isLoading={isPending}
          className="grow"
          onPress={() => acknowledge()}
        />
        {link && (
          <ActionButton
            label={link.label}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => navigation.navigate(link.route, linkParams)}
          />
        )}
      </View>
    </>
  );
}

export function AlertCard({ alert }: { alert: AlertRead }): ReactElement {
  const now = useAtomValue(currentMinuteAtom);
  const { icon, color } = ALERT_KIND_STYLES[alert.kind];
  const isOpen = alert.acknowledged_at === null && alert.resolved_at === null;

  return (
    <Card
      testID={`alert-${alert.kind}`}
      color={isOpen && alert.kind === 'help' ? 'missedFill' : 'surface'}
      isFeatured={isOpen}
      className="gap-3"
    >
      <View className="flex-row items-center gap-3">
        <IconBox icon={icon} color={color} size={48} />
        <View className="flex-1">
          <AppText variant="bodyStrong" className="text-lg leading-6">
            {alert.title}
          </AppText>
          <AppText variant="caption">
            {alert.tablet.recipient_name} · {formatAlertAge(alert, now)}
          </AppText>
        </View>
      </View>
      <AppText color={isOpen ? 'ink' : 'muted'}>{alert.body}</AppText>
      {alert.resolution !== null && (
        <Notice tone="done" icon={CircleCheck} message={alert.resolution} />
      )}
      {alert.acknowledged_by_name !== null && (
        <StatusPill
          tone="upcoming"
          icon={UserCheck}
          label={`${alert.acknowledged_by_name} ${alert.resolved_at ? 'was' : 'is'} on it`}
          className="self-start"
        />
      )}
      {/* The key keeps a recycled list cell from showing another alert's pending state. */}
      {isOpen && <AlertActions key={alert.id} alert={alert} />}
    </Card>
  );
}
