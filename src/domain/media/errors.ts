export type MediaErrorCode =
  | 'camera_permission_denied'
  | 'video_too_long'
  | 'file_too_large'
  | 'file_unreadable'
  | 'file_missing'
  | 'device_storage_full';

/** A failure on the device, before any request. Retrying the same file does not resolve it. */
export class MediaError extends Error {
  constructor(
    readonly code: MediaErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Media operation failed with code ${code}`, options);
    this.name = 'MediaError';
  }
}
