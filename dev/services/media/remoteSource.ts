import type { RemoteSource } from '@/domain/media/types';

export async function fetchBlob({ uri, headers }: RemoteSource): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

/**
 * Loads `source` into a media element through an object URL, because the element cannot send
 * headers. Returns a function that cancels the load and frees the URL.
 */
export function attachSource(element: HTMLMediaElement, source: RemoteSource): () => void {
  let isDetached = false;
  fetchBlob(source).then(
    (blob) => {
      if (!isDetached) element.src = URL.createObjectURL(blob);
    },
    () => {
      if (!isDetached) element.dispatchEvent(new Event('error'));
    },
  );
  return () => {
    isDetached = true;
    element.pause();
    URL.revokeObjectURL(element.src);
  };
}
