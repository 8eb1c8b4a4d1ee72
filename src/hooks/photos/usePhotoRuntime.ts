export function usePhotoRuntime(): void {}
