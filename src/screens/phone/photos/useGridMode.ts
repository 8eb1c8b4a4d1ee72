import { usePreventRemove } from '@react-navigation/native';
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
  | { name: 'arrange'; movedPhoto: PhotoRead | null }
  | { name: 'select'; photoIds: string[] };

export interface GridController {
  mode: GridMode;
  isSaving: boolean;
  setMode(mode: GridMode): void;
  resetMode(): void;
  handlePhotoPress(photo: PhotoRead): void;
  /** Moves the photo picked in `arrange` mode, and stays in that mode for the next one. */
  movePhoto(position: number): void;
  confirmDeletion(photoIds: string[]): Promise<void>;
}

export function useGridMode(tabletId: string): GridController {
  const [mode, setMode] = useState<GridMode>({ name: 'browse' });
  const { savePhoto, removePhotos } = usePhotoActions(tabletId);
  const requestConfirmation = useConfirmation();
  const resetMode = (): void => setMode({ name: 'browse' });
  const change = useAction((applyChange: () => Promise<void>) => applyChange());
  const clearMovedPhoto = (): void =>
    setMode((current) => (current.name === 'arrange' ? { ...current, movedPhoto: null } : current));

  // Back, and Android's back button, leave the mode before they leave the screen.
  usePreventRemove(mode.name === 'arrange' || mode.name === 'select', resetMode);

  function movePhoto(position: number): void {
    const photoId = mode.name === 'arrange' && mode.movedPhoto?.id;
    if (photoId) change.run(() => savePhoto(photoId, { position }).then(clearMovedPhoto));
  }

  function handlePhotoPress(photo: PhotoRead): void {
    if (change.isPending) return;
    if (mode.name === 'arrange') {
      if (!mode.movedPhoto) setMode({ name: 'arrange', movedPhoto: photo });
      else if (mode.movedPhoto.id === photo.id) clearMovedPhoto();
      else movePhoto(photo.position);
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
    if (isConfirmed) change.run(() => removePhotos(photoIds).then(resetMode));
  }

  return {
    mode,
    isSaving: change.isPending,
    setMode,
    resetMode,
    handlePhotoPress,
    movePhoto,
    confirmDeletion,
  };
}
