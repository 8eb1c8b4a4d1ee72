export function useVoiceRuntime(): void {}
