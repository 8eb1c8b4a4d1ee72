import type { MediaKind, PickedMedia } from '@/domain/media/types';
import type { MediaPicker } from '@/services/media/types';

function openFileDialog(kinds: readonly MediaKind[], allowsMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kinds.map((kind) => `${kind}/*`).join(',');
    input.multiple = allowsMultiple;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function convertFile(file: File, kind: MediaKind): PickedMedia {
  return { uri: URL.createObjectURL(file), kind, name: file.name };
}

/** The file dialog stands in for both the gallery and the camera. */
export const browserMediaPicker: MediaPicker = {
  async pickVisualMedia({ kinds, selectionLimit }) {
    const files = await openFileDialog(kinds, selectionLimit > 1);
    return files
      .slice(0, selectionLimit)
      .map((file) => convertFile(file, file.type.startsWith('video/') ? 'video' : 'image'));
  },

  async pickAudioFiles() {
    const files = await openFileDialog(['audio'], true);
    return files.map((file) => convertFile(file, 'audio'));
  },
};
