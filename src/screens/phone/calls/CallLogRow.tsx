import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CallRead, TabletRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { StatusPill } from '@/components/StatusPill';
import { describeCallParties, getCallResult } from '@/domain/calls/callLog';
import { formatTime } from '@/domain/time';

interface CallLogRowProps {
  call: CallRead;
  tablet: TabletRead;
}

function CallIcon({ state, direction }: CallRead): ReactElement {
  if (state === 'missed' || state === 'failed')
    return <IconBox icon={PhoneMissed} color="orange" />;
  if (direction === 'to_tablet') return <IconBox icon={PhoneIncoming} color="green" />;
  return <IconBox icon={PhoneOutgoing} color="blue" />;
}

export function CallLogRow({ call, tablet }: CallLogRowProps): ReactElement {
  return (
    <Card accessible className="flex-row items-center gap-3 p-3.5">
      <CallIcon {...call} />
      <View className="flex-1 gap-1">
        <AppText variant="bodyStrong">{describeCallParties(call, tablet.recipient_name)}</AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" color="muted">
            {formatTime(call.started_at, tablet.timezone)}
          </AppText>
          <StatusPill {...getCallResult(call)} />
        </View>
      </View>
    </Card>
  );
}
