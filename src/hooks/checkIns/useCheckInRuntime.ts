export function useCheckInRuntime(): void {}
