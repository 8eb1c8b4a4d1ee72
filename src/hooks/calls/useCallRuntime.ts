export function useCallRuntime(): void {}
