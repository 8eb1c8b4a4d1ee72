export function useMessageRuntime(): void {}
