import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { Sheet } from '@/components/Sheet';
import { useShareHistory } from '@/hooks/reminders/useShareHistory';
import { useAction } from '@/hooks/useAction';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 366, label: '1 year' },
  { value: 1827, label: '5 years' },
];

interface HistoryExportSheetProps {
  /** Without it, the file covers every tablet that the account cares for. */
  tabletId?: string;
  onClose: () => void;
}

export function HistoryExportSheet({ tabletId, onClose }: HistoryExportSheetProps): ReactNode {
  const [dayCount, setDayCount] = useState(30);
  const shareHistory = useShareHistory(tabletId);
  const sharing = useAction(async () => {
    await shareHistory(dayCount);
    onClose();
  });

  return (
    <Sheet
      title="Export history"
      icon={Share}
      iconColor="blue"
      onClose={onClose}
      footer={
        <ActionButton
          label="Share file"
          isLoading={sharing.isPending}
          onPress={() => sharing.run()}
        />
      }
    >
      <AppText>
        A spreadsheet (CSV) of reminders and check-in answers
        {tabletId ? '' : ' for all your tablets'}. It holds health information, so share it only
        with people you trust.
      </AppText>
      <ChipGroup
        label="How far back"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </Sheet>
  );
}
