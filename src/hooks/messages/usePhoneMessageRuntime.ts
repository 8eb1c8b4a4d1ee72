export function usePhoneMessageRuntime(): void {}
