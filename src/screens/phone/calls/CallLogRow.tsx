import { ListRow, type ListRowProps } from '@/components/ListRow';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactElement } from 'react';

import type { CallRead, TabletRead } from '@/apis/generated';
import { describeCallParties, getCallResult } from '@/domain/calls/callLog';
import { formatTime } from '@/domain/time';

interface CallLogRowProps {
  call: CallRead;
  tablet: TabletRead;
}

function getCallIcon({ state, direction }: CallRead): Pick<ListRowProps, 'icon' | 'iconColor'> {
  if (state === 'missed' || state === 'failed') return { icon: PhoneMissed, iconColor: 'orange' };
  if (direction === 'to_tablet') return { icon: PhoneIncoming, iconColor: 'green' };
  return { icon: PhoneOutgoing, iconColor: 'blue' };
}

export function CallLogRow({ call, tablet }: CallLogRowProps): ReactElement {
  return (
    <ListRow
      {...getCallIcon(call)}
      title={describeCallParties(call, tablet.recipient_name)}
      details={[formatTime(call.started_at, tablet.timezone)]}
      status={getCallResult(call)}
    />
  );
}
