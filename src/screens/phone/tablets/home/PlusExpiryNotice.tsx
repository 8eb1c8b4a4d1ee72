import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { getPlanState, type PlanState } from '@/domain/tablets/plan';
import { isCaregiver } from '@/domain/tablets/status';
import { currentMinuteAtom } from '@/stores/clock';

function describeExpiry(plan: PlanState): string | null {
  if (plan.status === 'expiring')
    return `Plus ends on ${plan.endDateText}. Calls and check-ins stop then.`;
  if (plan.status === 'expired' && plan.isRecent)
    return `Plus ended on ${plan.endDateText}. Calls and check-ins have stopped.`;
  return null;
}

export function PlusExpiryNotice({ tablet }: { tablet: TabletRead }): ReactNode {
  const navigation = useNavigation();
  const message = describeExpiry(getPlanState(tablet, useAtomValue(currentMinuteAtom)));
  if (!message || !isCaregiver(tablet)) return null;
  return (
    <Notice tone="unknown" icon={Crown} message={message}>
      <ActionButton
        label="See Plus"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Subscription', { tabletId: tablet.id })}
      />
    </Notice>
  );
}
