import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { StagedMedia } from '@/domain/media/types';
import { useServices } from '@/hooks/useServices';

/** The preview of an image that waits for upload. It fills its parent. */
export function StagedImage({ media }: { media: StagedMedia }): ReactElement {
  const { mediaStaging, crashReporter } = useServices();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    mediaStaging.getFileUri(media).then(setUri, crashReporter.reportError);
  }, [crashReporter, media, mediaStaging]);

  return <Image source={uri} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />;
}
