export function useTabletSync(): void {}
