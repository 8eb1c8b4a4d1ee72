export function useUploadQueueRuntime(): void {}
