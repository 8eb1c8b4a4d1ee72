import { act, renderHook } from '@testing-library/react-native';

import type { StagedMedia } from '@/domain/media/types';
import { useMessageDraft } from '@/hooks/messages/useMessageDraft';

import { ACCOUNT_SESSION, createTestApp, TABLET_ID } from '../support/render';

const REQUEST = { source: 'gallery', kinds: ['video'] } as const;

test('an attachment that is sent while its replacement is compressed keeps its file', async () => {
  const { services, Providers } = await createTestApp(ACCOUNT_SESSION);
  services.mediaPicker.pickVisualMedia.mockResolvedValue([
    { uri: 'file:///video.mp4', kind: 'video', name: 'video.mp4' },
  ]);
  const { result } = renderHook(() => useMessageDraft(TABLET_ID), { wrapper: Providers });
  await act(() => result.current.attachMedia(REQUEST));
  const sentFileName = result.current.attachment?.fileName;
  let finishCompression: (staged: StagedMedia) => void;
  const compression = new Promise<StagedMedia>((resolve) => (finishCompression = resolve));
  services.mediaStaging.stageFile.mockReturnValueOnce(compression);
  await act(async () => void result.current.attachMedia(REQUEST));

  await act(() => result.current.sendDraft());
  await act(async () => finishCompression({ fileName: 'second', kind: 'video', name: '' }));

  expect(result.current.attachment?.fileName).toBe('second');
  expect([...services.stagedFileNames]).toEqual([sentFileName]);
});
