/**
 * Whether `localTime` is inside the night window. All three are HH:mm[:ss]. The window spans
 * midnight when it starts after it ends, and is empty when both are equal.
 */
export function isNightTime(localTime: string, nightStart: string, nightEnd: string): boolean {
  const time = localTime.slice(0, 5);
  const start = nightStart.slice(0, 5);
  const end = nightEnd.slice(0, 5);
  return start <= end ? time >= start && time < end : time >= start || time < end;
}
