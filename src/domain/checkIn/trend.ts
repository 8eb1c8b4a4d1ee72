import { addDays, formatLocalDate } from '../time';
import { formatPain, getMoodLabel } from './answerLabels';

const TREND_DAY_COUNT = 14;

/** A null score is a gap: no check-in, no answer or "Not sure". It is never drawn as zero. */
export interface TrendDay {
  date: string;
  mood: number | null;
  pain: number | null;
}

/** Returns the last date of the period that holds `date`, counting whole periods back from today. */
export function getTrendEndDate(date: string, today: string): string {
  let endDate = today;
  while (date <= addDays(endDate, -TREND_DAY_COUNT)) endDate = addDays(endDate, -TREND_DAY_COUNT);
  return endDate;
}

export function getTrendStartDate(endDate: string): string {
  return addDays(endDate, 1 - TREND_DAY_COUNT);
}

/** Returns one entry for each day of the period that ends on `endDate`, oldest first. */
export function buildTrend(checkIns: TrendDay[], endDate: string): TrendDay[] {
  return Array.from({ length: TREND_DAY_COUNT }, (_, index) => {
    const date = addDays(getTrendStartDate(endDate), index);
    const checkIn = checkIns.find((candidate) => candidate.date === date);
    return { date, mood: checkIn?.mood ?? null, pain: checkIn?.pain ?? null };
  });
}

/** The chart's text alternative for one day. */
export function describeTrendDay({ date, mood, pain }: TrendDay): string {
  const answers = [
    mood !== null && `mood ${getMoodLabel(mood)}`,
    pain !== null && `pain ${formatPain(pain)}`,
  ].filter(Boolean);
  return `${formatLocalDate(date, 'MMMM D')}: ${answers.join(', ') || 'no answer'}`;
}
