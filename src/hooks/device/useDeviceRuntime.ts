export function useDeviceRuntime(): void {}
