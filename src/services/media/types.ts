import type { ComponentType } from 'react';

import type { PickedMedia, RemoteSource, StagedMedia } from '@/domain/media/types';

export interface PickRequest {
  source: 'gallery' | 'camera';
  kinds: readonly ('image' | 'video')[];
  selectionLimit: number;
}

/** Each method resolves to an empty list when the user cancels. */
export interface MediaPicker {
  pickVisualMedia(request: PickRequest): Promise<PickedMedia[]>;
  pickAudioFiles(): Promise<PickedMedia[]>;
}

export interface UploadRequest {
  target: RemoteSource;
  fields: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Holds files between picking and upload. Failures on the device are MediaErrors. */
export interface MediaStaging {
  /** Compresses the file into storage that survives a restart, and deletes the picker's copy. */
  stageFile(picked: PickedMedia): Promise<StagedMedia>;
  getFileUri(staged: StagedMedia): Promise<string>;
  /** Posts the file as the multipart field `file`. Resolves on any HTTP status. */
  uploadFile(staged: StagedMedia, request: UploadRequest): Promise<UploadResponse>;
  deleteFile(staged: StagedMedia): Promise<void>;
}

export interface FileCache {
  /** Returns the local URI of every complete file, by key. */
  listFiles(): Promise<Record<string, string>>;
  /** Returns the local URI. A failed download leaves no file. */
  downloadFile(key: string, source: RemoteSource): Promise<string>;
  deleteFile(key: string): Promise<void>;
}

export interface TrackListener {
  onProgress: (positionS: number) => void;
  onEnd: () => void;
  onError: () => void;
}

export interface TrackPlayer {
  play(): void;
  pause(): void;
  /** Stops playback and removes the listener. */
  release(): void;
}

export interface VideoPlayerProps {
  source: RemoteSource;
  hasControls: boolean;
  onEnd?: () => void;
  onError?: () => void;
}

export interface MediaServices {
  mediaPicker: MediaPicker;
  mediaStaging: MediaStaging;
  photoCache: FileCache;
  /** Loads one track, paused. */
  createTrackPlayer: (source: RemoteSource, listener: TrackListener) => TrackPlayer;
  /** Fills its parent and starts playing when mounted. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Deletes every staged and cached file, when a session ends. */
  deleteAllMedia: () => Promise<void>;
}
