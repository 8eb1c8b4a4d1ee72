import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createQueryClient } from '@/apis/queryClient';

test('a stale query is refetched when the app returns to the foreground', async () => {
  const queryClient = createQueryClient();
  queryClient.mount();
  const queryFn = jest.fn(async () => 'current');
  const options = { queryKey: ['alerts'], queryFn, initialData: 'stale', initialDataUpdatedAt: 1 };
  const observer = new QueryObserver(queryClient, { ...options, refetchOnMount: false });
  const unsubscribe = observer.subscribe(() => undefined);

  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  reportAppState('background');
  reportAppState('active');

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('current'));
  unsubscribe();
  queryClient.clear();
});
