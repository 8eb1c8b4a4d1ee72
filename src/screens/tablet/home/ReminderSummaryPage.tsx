import type { ReactElement } from 'react';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { MINUTE_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useClockTimeout } from '@/hooks/useClockTimeout';

import { HomeButton } from '../HomeButton';
import { RecipientPage } from '../RecipientPage';
import { formatSummary, type SummaryRow } from './useReminderSummary';

interface ReminderSummaryPageProps {
  rows: SummaryRow[];
  onClose: () => void;
}

export function ReminderSummaryPage({ rows, onClose }: ReminderSummaryPageProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  useAnnouncement({ text: formatSummary(rows) });
  useClockTimeout(onClose, MINUTE_MS);

  return (
    <RecipientPage header={<HomeButton onPress={onClose} />} title="Your reminders">
      {rows.map(({ icon, color, prefix, title, detail }) => (
        <TabletCard
          key={detail}
          className={`flex-1 items-center ${isPortrait ? '' : 'flex-row'}`}
          style={{ columnGap: scale(36), padding: scale(isPortrait ? 36 : 24) }}
        >
          <IconBox icon={icon} color={color} size={scale(150)} />
          <FittedText size={60} strongText={title} isFilling isCentered={isPortrait}>
            {`${prefix}${title}\n${detail}`}
          </FittedText>
        </TabletCard>
      ))}
    </RecipientPage>
  );
}
