import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Pause from 'lucide-react-native/icons/pause';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import type { TabletRead } from '@/apis/generated';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { useReminderStatus } from '@/hooks/reminders/useReminderQueries';

import { HistoryExportSheet } from './HistoryExportSheet';
import { PauseSheet } from './PauseSheet';

export function ReminderOptions({
  tablet,
  today,
}: {
  tablet: TabletRead;
  today: string;
}): ReactNode {
  const navigation = useNavigation();
  const resumeDate = useReminderStatus(tablet.id).data?.resume_date ?? null;
  const [openSheet, setOpenSheet] = useState<'pause' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SettingsCard title="Manage">
        <SettingsRow
          label="All reminders"
          icon={List}
          iconColor="yellow"
          onPress={() => navigation.navigate('AllReminders', { tabletId: tablet.id })}
        />
        <SettingsRow
          label={resumeDate ? 'Change the pause' : 'Pause reminders'}
          description="For a hospital stay or a trip"
          icon={Pause}
          iconColor="orange"
          onPress={() => setOpenSheet('pause')}
        />
        <SettingsRow
          label="Export history"
          description="A spreadsheet to share"
          icon={Share}
          iconColor="blue"
          onPress={() => setOpenSheet('export')}
        />
      </SettingsCard>
      {openSheet === 'pause' && (
        <PauseSheet tablet={tablet} today={today} resumeDate={resumeDate} onClose={closeSheet} />
      )}
      {openSheet === 'export' && <HistoryExportSheet tabletId={tablet.id} onClose={closeSheet} />}
    </>
  );
}
