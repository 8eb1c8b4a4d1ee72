import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import type { MediaRead } from '@/apis/generated';
import { parseUploadResponse } from '@/apis/mediaUpload';
import type { PickedMedia, StagedMedia } from '@/domain/media/types';
import { buildMediaSourceAtom } from '@/stores/media';

import { useServices } from '../useServices';

interface MediaUploader {
  /** Compresses the file and copies it to storage that survives a restart. */
  stageMedia(picked: PickedMedia): Promise<StagedMedia>;
  uploadMedia(
    tabletId: string,
    staged: StagedMedia,
    onProgress?: (fraction: number) => void,
  ): Promise<MediaRead>;
  deleteStagedMedia(staged: StagedMedia): Promise<void>;
}

export function useMediaUploader(): MediaUploader {
  const { mediaStaging, crashReporter } = useServices();
  const buildSource = useAtomValue(buildMediaSourceAtom);

  return useMemo(
    () => ({
      stageMedia: (picked) => mediaStaging.stageFile(picked),
      async uploadMedia(tabletId, staged, onProgress) {
        const request = { target: buildSource(), fields: { tablet_id: tabletId }, onProgress };
        return parseUploadResponse(await mediaStaging.uploadFile(staged, request));
      },
      deleteStagedMedia: (staged) =>
        mediaStaging.deleteFile(staged).catch(crashReporter.reportError),
    }),
    [buildSource, crashReporter, mediaStaging],
  );
}
