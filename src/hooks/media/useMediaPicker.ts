import { getErrorMessage } from '@/common/errors';
import { MediaError } from '@/domain/media/errors';
import { assertVideoDuration } from '@/domain/media/limits';
import type { PickedMedia } from '@/domain/media/types';
import type { PickRequest } from '@/services/media/types';
import { useShowToast } from '@/stores/toasts';

import { useServices } from '../useServices';

/** Each function resolves to an empty list after a cancellation, or a failure shown in a toast. */
interface MediaPickerActions {
  pickMedia(request: PickRequest): Promise<PickedMedia[]>;
  pickAudio(): Promise<PickedMedia[]>;
}

export function useMediaPicker(): MediaPickerActions {
  const { mediaPicker } = useServices();
  const showToast = useShowToast();

  async function checkSelection(selection: Promise<PickedMedia[]>): Promise<PickedMedia[]> {
    try {
      const files = await selection;
      files.forEach(assertVideoDuration);
      return files;
    } catch (cause) {
      const error = cause instanceof MediaError ? cause : new MediaError('file_unreadable');
      showToast({ tone: 'error', message: getErrorMessage(error) });
      return [];
    }
  }

  return {
    pickMedia: (request) => checkSelection(mediaPicker.pickVisualMedia(request)),
    pickAudio: () => checkSelection(mediaPicker.pickAudioFiles()),
  };
}
