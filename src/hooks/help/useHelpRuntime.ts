export function useHelpRuntime(): void {}
