import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import type { AlertKind } from '@/apis/generated/types.gen';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { QueryState } from '@/components/QueryState';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { StatusPill } from '@/components/StatusPill';
import { SwitchRow } from '@/components/SwitchRow';
import { isCaregiver } from '@/domain/tablets/status';
import { useAlertPreferences, useTestAlert } from '@/hooks/alerts/useAlertPreferences';
import { useTabletList } from '@/hooks/tablets/useTabletList';

import { ALERT_KIND_STYLES } from './alertKindStyles';

const OPTIONAL_KINDS: { kind: AlertKind; label: string; description: string }[] = [
  { kind: 'reminder_missed', label: 'Reminders', description: 'Missed or not confirmed' },
  {
    kind: 'check_in_concern',
    label: 'Check-in concerns',
    description: 'Pain of 7 or more, very sad, or medication not taken',
  },
  { kind: 'tablet_offline', label: 'Tablet offline', description: 'Silent for 15 minutes' },
  { kind: 'battery_low', label: 'Battery low', description: 'Under 20% and not charging' },
  { kind: 'meeting_failed', label: 'Meetings', description: 'The tablet could not join' },
  { kind: 'call_request', label: 'Call requests', description: 'They tried to reach you' },
  { kind: 'plus_ending', label: 'Plus ending', description: 'A week and a day before' },
];

function TestAlertCard(): ReactNode {
  const { requestTestAlert, isPending } = useTestAlert();
  const tablet = useTabletList().data?.find(isCaregiver);
  if (!tablet) return null;
  return (
    <Card color="blue" className="gap-3">
      <AppText role="heading" variant="cardTitle">
        Make sure alerts reach you
      </AppText>
      <AppText>
        When Kinlight is closed, alerts come by e-mail. Send yourself a test, and check that your
        mail app notifies you.
      </AppText>
      <ActionButton
        label="Send a test alert"
        icon={Send}
        variant="dark"
        isLoading={isPending}
        onPress={() => requestTestAlert(tablet.id)}
      />
    </Card>
  );
}

export function AlertPreferencesScreen(): ReactNode {
  const { query, mutedKinds, setEmailEnabled } = useAlertPreferences();

  return (
    <DetailPage title="Alert settings">
      <TestAlertCard />
      <QueryState query={query}>
        {() => (
          <SettingsCard title="E-mail me about">
            <SettingsRow
              label="Help"
              description="Repeats until someone is on it"
              icon={ALERT_KIND_STYLES.help.icon}
              iconColor={ALERT_KIND_STYLES.help.color}
              trailing={<StatusPill label="Always" tone="neutral" />}
            />
            {OPTIONAL_KINDS.map(({ kind, ...text }) => (
              <SwitchRow
                key={kind}
                {...text}
                icon={ALERT_KIND_STYLES[kind].icon}
                iconColor={ALERT_KIND_STYLES[kind].color}
                value={!mutedKinds.includes(kind)}
                onChange={(isEnabled) => setEmailEnabled(kind, isEnabled)}
              />
            ))}
          </SettingsCard>
        )}
      </QueryState>
      <AppText variant="caption" color="muted">
        Every alert still shows in the Alerts tab. Kinlight does not call emergency services or
        detect falls.
      </AppText>
    </DetailPage>
  );
}
