import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AccountRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListPage } from '@/components/ListPage';
import { QueryState } from '@/components/QueryState';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { SkeletonList } from '@/components/Skeleton';
import { canManageContacts, isCaregiver } from '@/domain/tablets/status';
import { useAccount } from '@/hooks/account/useAccount';
import { useTabletList } from '@/hooks/tablets/useTabletList';

import { HistoryExportSheet } from '../reminders/HistoryExportSheet';
import { DeleteAccountRow } from './DeleteAccountRow';
import { RenameSheet } from './RenameSheet';
import { SessionsCard } from './SessionsCard';

function ProfileCard({ account }: { account: AccountRead }): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card color="purple" isFeatured className="flex-row items-center gap-3">
      <Avatar name={account.display_name} color="surface" />
      <View className="flex-1">
        <AppText variant="cardTitle">{account.display_name}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {account.email}
        </AppText>
      </View>
      <IconButton icon={Pencil} label="Change your name" onPress={() => setIsRenaming(true)} />
      {isRenaming && (
        <RenameSheet displayName={account.display_name} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}

export function AccountOverviewScreen(): ReactElement {
  const navigation = useNavigation();
  const [isExporting, setIsExporting] = useState(false);
  const accountQuery = useAccount();
  const tablets = useTabletList().data ?? [];

  return (
    <ListPage title="Account">
      <QueryState query={accountQuery} skeleton={<SkeletonList rowCount={1} />}>
        {(account) => <ProfileCard account={account} />}
      </QueryState>
      {tablets.some(isCaregiver) && (
        <SettingsCard title="Caregiving">
          <SettingsRow
            label="Alert settings"
            description="Choose what is e-mailed to you"
            icon={Mail}
            iconColor="yellow"
            onPress={() => navigation.navigate('AlertPreferences')}
          />
          <SettingsRow
            label="Export history"
            description="Reminders and check-ins"
            icon={FileSpreadsheet}
            iconColor="green"
            onPress={() => setIsExporting(true)}
          />
          {tablets.filter(canManageContacts).length > 1 && (
            <SettingsRow
              label="People on many tablets"
              description="Invite, allow calls or remove"
              icon={UsersRound}
              iconColor="orange"
              onPress={() => navigation.navigate('BulkContacts')}
            />
          )}
        </SettingsCard>
      )}
      <SessionsCard />
      <SettingsCard title="Your data">
        <DeleteAccountRow />
      </SettingsCard>
      {isExporting && (
        <HistoryExportSheet tabletId={undefined} onClose={() => setIsExporting(false)} />
      )}
    </ListPage>
  );
}
