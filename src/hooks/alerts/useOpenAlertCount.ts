export function useOpenAlertCount(): number {
  return 0;
}
