import { MediaError } from './errors';
import type { PickedMedia } from './types';

export const BYTES_PER_MB = 1024 * 1024;
const MAX_IMAGE_EDGE_PX = 2048;
export const MAX_VIDEO_DURATION_S = 60;
const MAX_FILE_SIZE_MB = 50;
export const JPEG_QUALITY = 0.9;

/** A camera that stops at the limit overruns it by a few frames. */
const VIDEO_DURATION_TOLERANCE_S = 0.5;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down, never up, until its longer edge is at most MAX_IMAGE_EDGE_PX. */
export function fitImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function assertVideoDuration({ kind, durationS = 0 }: PickedMedia): void {
  if (kind === 'video' && durationS > MAX_VIDEO_DURATION_S + VIDEO_DURATION_TOLERANCE_S) {
    throw new MediaError('video_too_long');
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) throw new MediaError('file_too_large');
}
