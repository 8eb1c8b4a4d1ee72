import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TabletRead } from '@/apis/generated/types.gen';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { UpgradeCard } from '@/components/UpgradePrompt';
import { WeekStrip } from '@/components/WeekStrip';
import { buildTrend, getTrendEndDate } from '@/domain/checkIn/trend';
import { formatLocalDate, getLocalDate } from '@/domain/time';
import { useCheckIns } from '@/hooks/checkIns/useCheckIns';
import { useTablet } from '@/hooks/tablets/useTablet';
import { currentMinuteAtom } from '@/stores/clock';

import { CheckInDay } from './CheckInDay';
import { TrendChart } from './TrendChart';

function CheckInsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3.5">
      <View className="flex-row gap-3">
        <Skeleton className="h-20 flex-1 rounded-card" />
        <Skeleton className="h-20 flex-1 rounded-card" />
      </View>
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="h-64 rounded-card" />
    </SkeletonGroup>
  );
}

interface MissingCheckInProps {
  tablet: TabletRead;
  date: string;
  isToday: boolean;
  hasRecentCheckIns: boolean;
}

function MissingCheckIn({
  tablet,
  date,
  isToday,
  hasRecentCheckIns,
}: MissingCheckInProps): ReactElement {
  const navigation = useNavigation();
  if (isToday && !hasRecentCheckIns) {
    return (
      <EmptyState
        icon={HeartPulse}
        title="No recent check-ins"
        message={`Add a check-in reminder, and the tablet will ask ${tablet.recipient_name} about mood, pain, meals and more.`}
        action={{
          label: 'Go to reminders',
          onPress: () => navigation.navigate('Reminders', { tabletId: tablet.id }),
        }}
      />
    );
  }
  const offlineNote = tablet.is_online ? '' : ' The tablet is offline, so some may still arrive.';
  return (
    <EmptyState
      icon={HeartPulse}
      message={`No answers ${isToday ? 'yet today' : `for ${formatLocalDate(date)}`}.${offlineNote}`}
    />
  );
}

interface CheckInHistoryProps {
  tablet: TabletRead;
  initialDate: string | null;
}

function CheckInHistory({ tablet, initialDate }: CheckInHistoryProps): ReactElement {
  const today = getLocalDate(useAtomValue(currentMinuteAtom), tablet.timezone);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const date = chosenDate ?? today;
  const endDate = getTrendEndDate(date, today);
  const query = useCheckIns(tablet.id, endDate);

  return (
    <>
      <WeekStrip selectedDate={date} today={today} maxDate={today} onSelect={setChosenDate} />
      <StaleDataNotice query={query} />
      <QueryState query={query} skeleton={<CheckInsSkeleton />}>
        {(checkIns) => {
          const checkIn = checkIns.find((candidate) => candidate.date === date);
          return (
            <>
              {checkIn ? (
                <CheckInDay checkIn={checkIn} timezone={tablet.timezone} />
              ) : (
                <MissingCheckIn
                  tablet={tablet}
                  date={date}
                  isToday={date === today}
                  hasRecentCheckIns={checkIns.length > 0}
                />
              )}
              {checkIns.length > 0 && (
                <TrendChart
                  days={buildTrend(checkIns, endDate)}
                  endDate={endDate}
                  selectedDate={date}
                  today={today}
                />
              )}
            </>
          );
        }}
      </QueryState>
    </>
  );
}

export function CheckInsScreen({
  route,
}: StaticScreenProps<{ tabletId: string; localDate?: string | null }>): ReactNode {
  const query = useTablet(route.params.tabletId);
  return (
    <DetailPage title="Check-ins" tabletId={route.params.tabletId}>
      <QueryState query={query} skeleton={<CheckInsSkeleton />}>
        {(tablet) =>
          tablet.features.includes('check_ins') ? (
            <CheckInHistory tablet={tablet} initialDate={route.params.localDate ?? null} />
          ) : (
            <UpgradeCard tabletId={tablet.id} featureName="daily check-ins" />
          )
        }
      </QueryState>
    </DetailPage>
  );
}
