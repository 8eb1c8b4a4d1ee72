export function useMusicRuntime(): void {}
