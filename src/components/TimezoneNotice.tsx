import { useAtomValue } from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import type { TabletRead } from '@/apis/generated';
import { formatTime, getTimezoneLabel } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';

import { Notice } from './Notice';

interface TimezoneNoticeProps {
  tablet: TabletRead;
  className?: string;
}

/** Renders only when the phone's own clock differs from the tablet's. */
export function TimezoneNotice({ tablet, className }: TimezoneNoticeProps): ReactNode {
  const now = useAtomValue(currentMinuteAtom);
  const label = getTimezoneLabel(now, tablet.timezone);
  if (!label) return null;
  const message = `Times are in ${label}. It's ${formatTime(now, tablet.timezone)} for ${tablet.recipient_name}.`;
  return <Notice icon={Globe} message={message} className={className} />;
}
