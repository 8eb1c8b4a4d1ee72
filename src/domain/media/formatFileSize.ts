import { BYTES_PER_MB } from './limits';

/** Formats a size as "12 MB" or "1.5 GB". Anything between 0 and 1 MB reads as 1 MB. */
export function formatFileSize(sizeBytes: number): string {
  const sizeMb = Math.ceil(sizeBytes / BYTES_PER_MB);
  return sizeMb < 1024 ? `${sizeMb} MB` : `${Number((sizeMb / 1024).toFixed(1))} GB`;
}
