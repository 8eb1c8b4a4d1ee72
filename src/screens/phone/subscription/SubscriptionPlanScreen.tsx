import type { StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabletRead } from '@/apis/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { IconBox } from '@/components/IconBox';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { getPlanState, type PlanState } from '@/domain/tablets/plan';
import { isCaregiver } from '@/domain/tablets/status';
import { useTablet } from '@/hooks/tablets/useTablet';
import { currentMinuteAtom } from '@/stores/clock';

import { PurchaseControl } from './PurchaseControl';

const PLUS_BENEFITS = [
  'Video calls that answer themselves',
  'Photo and video messages',
  'Daily check-ins',
  'Sunny and voice commands',
  'Music, meetings and live classes',
];
const FREE_BENEFITS = ['Reminders', 'Text messages', 'Photo slideshow', 'Help button and alerts'];

function describePlan(plan: PlanState, recipientName: string): string {
  switch (plan.status) {
    case 'free':
      return `${recipientName} is on the free plan`;
    case 'unlimited':
      return `${recipientName} has Plus`;
    case 'expired':
      return `Plus ended on ${plan.endDateText}`;
    default:
      return `${recipientName} has Plus until ${plan.endDateText}`;
  }
}

function BenefitList({ benefits }: { benefits: string[] }): ReactElement {
  return (
    <View className="gap-2.5">
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row gap-2.5">
          <AppIcon icon={Check} />
          <AppText className="flex-1">{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

function PlanCards({ tablet }: { tablet: TabletRead }): ReactElement {
  const plan = getPlanState(tablet, useAtomValue(currentMinuteAtom));
  const isPurchasable = plan.status !== 'active' && plan.status !== 'unlimited';

  return (
    <>
      {plan.status === 'expiring' && (
        <Notice
          tone="unknown"
          message="Plus ends soon. Calls, check-ins and meetings will stop. Reminders keep working, and nothing is deleted."
        />
      )}
      {plan.status === 'expired' && (
        <Notice message="Nothing was deleted. Everything comes back when you renew." />
      )}
      <Card color="yellow" isFeatured className="mb-1 gap-4 p-5">
        <View className="flex-row items-center gap-3">
          <IconBox icon={Crown} size={56} />
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              Kinlight Plus
            </AppText>
            <AppText variant="caption">{describePlan(plan, tablet.recipient_name)}</AppText>
          </View>
        </View>
        <BenefitList benefits={PLUS_BENEFITS} />
        {isPurchasable &&
          (isCaregiver(tablet) ? (
            <PurchaseControl tabletId={tablet.id} isRenewal={plan.status !== 'free'} />
          ) : (
            <Notice message={`Ask one of ${tablet.recipient_name}'s caregivers about Plus.`} />
          ))}
      </Card>
      <Card className="gap-3 p-5">
        <AppText role="heading" variant="cardTitle">
          Always free
        </AppText>
        <BenefitList benefits={FREE_BENEFITS} />
      </Card>
    </>
  );
}

export function SubscriptionPlanScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const tabletQuery = useTablet(route.params.tabletId);
  return (
    <DetailPage title="Subscription">
      <QueryState query={tabletQuery}>{(tablet) => <PlanCards tablet={tablet} />}</QueryState>
    </DetailPage>
  );
}
