import { act, screen } from '@testing-library/react-native';

import { CompanionScreen } from '@/screens/tablet/companion/CompanionScreen';
import { MusicPlayerScreen } from '@/screens/tablet/music/MusicPlayerScreen';
import { PhotoViewerScreen } from '@/screens/tablet/photos/PhotoViewerScreen';
import { TapBlocker } from '@/screens/tablet/TapBlocker';
import { chooseScreenAtom } from '@/stores/activity';
import { updateConversationAtom } from '@/stores/conversation';
import { tracksAtom } from '@/stores/music';
import { recentPhotosAtom } from '@/stores/photos';

import { buildPhotos, buildTracks } from '../../api/media';
import { createTestTablet } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';

const SCREENS = { Music: MusicPlayerScreen, Photos: PhotoViewerScreen, Sunny: CompanionScreen };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function renderScreen(screenName: keyof typeof SCREENS) {
  const Screen = SCREENS[screenName];
  const app = await createTestTablet();
  await app.store.set(tracksAtom, buildTracks('first', 'second'));
  await app.store.set(recentPhotosAtom, { items: buildPhotos('lake', 'farm'), total_count: 2 });
  app.store.set(chooseScreenAtom, 'music');
  app.render(
    <>
      <Screen />
      <TapBlocker />
    </>,
  );
  return app;
}

test.each([
  ['Back', 'Music'],
  ['Pause', 'Music'],
  ['Next', 'Music'],
  ['Back', 'Photos'],
  ['Next', 'Photos'],
  ['Painting', 'Sunny'],
] as const)('%s on %s blocks a second tap', async (buttonName, screenName) => {
  await renderScreen(screenName);

  await pressButton(buttonName);

  expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
});

test("Back on one of Sunny's pages blocks a second tap, which would press Home", async () => {
  const { store } = await renderScreen('Sunny');
  await act(async () => store.set(updateConversationAtom, { view: 'typing' }));

  await pressButton('Back');

  expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
});
