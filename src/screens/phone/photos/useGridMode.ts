import { useState } from 'react';

import type { PhotoRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { useConfirmation } from '@/components/useConfirmation';
import { usePhotoActions } from '@/hooks/photos/usePhotos';
import { useAction } from '@/hooks/useAction';

/** Decides what a tap on a photo does. */
export type GridMode =
  | { name: 'browse' }
  | { name: 'edit'; photo: PhotoRead }
  | { name: 'move'; photo: PhotoRead }
  | { name: 'select'; photoIds: string[] };

export interface GridController {
  mode: GridMode;
  isSaving: boolean;
  setMode(mode: GridMode): void;
  resetMode(): void;
  handlePhotoPress(photo: PhotoRead): void;
  confirmDeletion(photoIds: string[]): Promise<void>;
}

export function useGridMode(tabletId: string): GridController {
  const [mode, setMode] = useState<GridMode>({ name: 'browse' });
  const { savePhoto, removePhotos } = usePhotoActions(tabletId);
  const requestConfirmation = useConfirmation();
  const resetMode = (): void => setMode({ name: 'browse' });
  const change = useAction((applyChange: () => Promise<void>) => applyChange().then(resetMode));

  function handlePhotoPress(photo: PhotoRead): void {
    if (change.isPending) return;
    if (mode.name === 'move') {
      change.run(() => savePhoto(mode.photo.id, { position: photo.position }));
    } else if (mode.name === 'select') {
      const otherIds = mode.photoIds.filter((id) => id !== photo.id);
      const wasSelected = otherIds.length < mode.photoIds.length;
      setMode({ name: 'select', photoIds: wasSelected ? otherIds : [...otherIds, photo.id] });
    } else {
      setMode({ name: 'edit', photo });
    }
  }

  async function confirmDeletion(photoIds: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${photoIds.length === 1 ? 'this photo' : formatCount(photoIds.length, 'photo')}?`,
      message: "Deleted photos leave the tablet for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) change.run(() => removePhotos(photoIds));
  }

  return {
    mode,
    isSaving: change.isPending,
    setMode,
    resetMode,
    handlePhotoPress,
    confirmDeletion,
  };
}
