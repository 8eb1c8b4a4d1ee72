import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import type { PickedMedia, RemoteSource, StagedMedia } from '@/domain/media/types';
import type {
  MediaServices,
  TrackListener,
  UploadResponse,
  VideoPlayerProps,
} from '@/services/media/types';

class FakeTrackPlayer {
  state: 'paused' | 'playing' | 'released' = 'paused';

  constructor(
    readonly source: RemoteSource,
    readonly listener: TrackListener,
  ) {}

  play() {
    this.state = 'playing';
  }

  pause() {
    this.state = 'paused';
  }

  release() {
    this.state = 'released';
  }
}

/** Tests drive it with `fireEvent(screen.getByTestId('video-player'), 'end')`, or 'error'. */
function FakeVideoPlayer(_props: VideoPlayerProps) {
  return <View testID="video-player" />;
}

export function createTestMediaServices() {
  const stagedFileNames = new Set<string>();
  const cachedUris = new Map<string, string>();
  const trackPlayers: FakeTrackPlayer[] = [];

  const services = {
    mediaPicker: {
      pickVisualMedia: jest.fn(async (): Promise<PickedMedia[]> => []),
      pickAudioFiles: jest.fn(async (): Promise<PickedMedia[]> => []),
    },
    mediaStaging: {
      stageFile: jest.fn(async ({ kind, name }: PickedMedia): Promise<StagedMedia> => {
        const fileName = randomUUID();
        stagedFileNames.add(fileName);
        return { fileName, kind, name };
      }),
      getFileUri: async ({ fileName }: StagedMedia) => `file:///uploads/${fileName}`,
      uploadFile: jest.fn(async ({ fileName, kind }: StagedMedia): Promise<UploadResponse> => {
        const dimensions = {
          width: 1600,
          height: 1000,
          duration_s: null,
          size_bytes: 1000,
        };
        return {
          status: 201,
          body: JSON.stringify({ media_key: fileName, kind, ...dimensions }),
        };
      }),
      deleteFile: async ({ fileName }: StagedMedia) => void stagedFileNames.delete(fileName),
    },
    photoCache: {
      listFiles: async () => Object.fromEntries(cachedUris),
      downloadFile: jest.fn(async (key: string) => {
        const uri = `file:///photos/${key}.jpg`;
        cachedUris.set(key, uri);
        return uri;
      }),
      deleteFile: async (key: string) => void cachedUris.delete(key),
    },
    createTrackPlayer(source: RemoteSource, listener: TrackListener) {
      const player = new FakeTrackPlayer(source, listener);
      trackPlayers.push(player);
      return player;
    },
    VideoPlayer: FakeVideoPlayer,
    async deleteAllMedia() {
      stagedFileNames.clear();
      cachedUris.clear();
    },
  } satisfies MediaServices;

  return { ...services, stagedFileNames, cachedUris, trackPlayers };
}
