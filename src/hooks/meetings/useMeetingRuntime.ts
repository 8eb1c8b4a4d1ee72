export function useMeetingRuntime(): void {}
