import { useAlertSummary } from './useAlertSummary';

export function useOpenAlertCount(): number {
  return useAlertSummary().data?.open_count ?? 0;
}
