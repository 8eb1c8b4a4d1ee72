import { act, fireEvent, screen } from '@testing-library/react-native';

import { useVoiceAnswer } from '@/hooks/voice/useVoiceAnswer';
import { claimAudioAtom } from '@/stores/activity';
import { COMMAND_WINDOW_MS, MAX_RECOGNITION_FAILURE_COUNT, voiceModeAtom } from '@/stores/voice';

import { createTestServices } from '../../services';
import { FREE_FEATURES } from '../../support/createTestTablet';
import { renderSunny } from '../../support/renderSunny';

afterEach(() => jest.useRealTimers());

describe('the microphone', () => {
  test('is open by day on a Plus tablet', async () => {
    expect((await renderSunny()).microphone.isListening).toBe(true);
  });

  test.each([
    ['at night', { settings: { night_start: '09:00:00', night_end: '11:00:00' } }],
    ['with the wake phrase off', { settings: { wake_enabled: false } }],
    ['on the free tier', { device: { features: FREE_FEATURES } }],
  ])('never opens %s', async (_description, options) => {
    expect((await renderSunny(options)).microphone.sessionCount).toBe(0);
  });

  test.each(['permission_denied', 'language_missing', 'unsupported'] as const)(
    'never opens in the mode %s',
    async (mode) => {
      const services = createTestServices();
      services.speechRecognition.voiceMode = mode;

      expect((await renderSunny({ services })).microphone.sessionCount).toBe(0);
    },
  );

  test('closes when night starts', async () => {
    const sunny = await renderSunny();

    await sunny.setTime('2027-01-11T21:00:00-05:00');

    expect(sunny.microphone.isListening).toBe(false);
  });

  test('is closed from the first word of speech to the last', async () => {
    const sunny = await renderSunny();
    let wasListeningAtFirstWord;
    let finishSpeech = () => {};
    sunny.services.speechSynthesis.speak.mockImplementationOnce(async () => {
      await Promise.resolve(); // A speech engine starts after the current tick at the earliest.
      wasListeningAtFirstWord = sunny.microphone.isListening;
      return new Promise<void>((resolve) => (finishSpeech = resolve));
    });

    await sunny.say('Hey Sunny, got the time?');
    expect([wasListeningAtFirstWord, sunny.microphone.isListening]).toEqual([false, false]);

    await act(async () => finishSpeech());
    expect(sunny.microphone.isListening).toBe(true);
  });

  test.each(['call', 'meeting', 'video', 'class'] as const)(
    'is closed during a %s',
    async (owner) => {
      const sunny = await renderSunny();

      act(() => void sunny.store.set(claimAudioAtom, owner));

      expect(sunny.microphone.isListening).toBe(false);
    },
  );

  test('reopens after recognition ends by itself', async () => {
    const { microphone } = await renderSunny();
    jest.useFakeTimers();

    act(() => microphone.finishSession(false));
    act(() => jest.advanceTimersByTime(250));

    expect(microphone.isListening).toBe(true);
  });

  test('waits longer after each failure', async () => {
    const { microphone } = await renderSunny();
    jest.useFakeTimers();
    act(() => microphone.finishSession(true));
    act(() => jest.advanceTimersByTime(250));

    act(() => microphone.finishSession(true));
    act(() => jest.advanceTimersByTime(250));

    expect(microphone.isListening).toBe(false);
  });

  test('falls back to tap-to-talk when continuous listening keeps failing', async () => {
    const { microphone, store } = await renderSunny();
    jest.useFakeTimers();

    for (let index = 0; index < MAX_RECOGNITION_FAILURE_COUNT; index += 1) {
      act(() => microphone.finishSession(true));
      act(() => jest.advanceTimersByTime(8000));
    }

    expect([store.get(voiceModeAtom), microphone.isListening]).toEqual(['tap_to_talk', false]);
  });
});

describe('what is heard', () => {
  test('is ignored without the wake phrase', async () => {
    const sunny = await renderSunny();

    await sunny.say('Set a timer for five minutes');

    expect(sunny.getActiveScreen()).toBe('home');
  });

  test('needs the wake phrase again after a silence', async () => {
    const sunny = await renderSunny();
    await sunny.say('Hey Sunny');
    await sunny.setTime(sunny.services.clock.getTime() + COMMAND_WINDOW_MS);

    await sunny.say('Got the time?');

    expect(sunny.getLastSpokenText()).toBeUndefined();
  });

  test.each(['Hey Sunny, I fell', 'I fell, hey Sunny', 'Help me, Sunny'])(
    'starts Help when it is "%s"',
    async (transcript) => {
      const sunny = await renderSunny();

      await sunny.say(transcript);

      expect(sunny.getActiveScreen()).toBe('helpCountdown');
    },
  );

  test('is captioned while it is being said', async () => {
    const { microphone } = await renderSunny();

    act(() => microphone.sayPartially('hey sonny what day'));

    expect(screen.getByText('“what day”')).toBeOnTheScreen();
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('follows a tap on Speak with no wake phrase', async () => {
    const sunny = await renderSunny();
    await sunny.say('Hey Sunny, thank you');

    fireEvent.press(screen.getByRole('button', { name: 'Speak' }));
    await sunny.say('Got the time?');

    expect(sunny.getLastSpokenText()).toBe("It's 9:41 AM.");
  });
});

describe('an overlay that takes voice answers', () => {
  async function renderOverlay() {
    const onTranscript = jest.fn((transcript: string) => transcript === 'done');
    function Overlay() {
      useVoiceAnswer(onTranscript);
      return null;
    }
    return { ...(await renderSunny({}, <Overlay />)), onTranscript };
  }

  test.each(['done', 'Hey Sunny, done'])('receives "%s" as its answer', async (transcript) => {
    const sunny = await renderOverlay();

    await sunny.say(transcript);

    expect([sunny.onTranscript.mock.lastCall?.[0], sunny.getActiveScreen()]).toEqual([
      'done',
      'home',
    ]);
  });

  test('yields to distress, with no wake phrase needed', async () => {
    const sunny = await renderOverlay();

    await sunny.say("I can't breathe");

    expect([sunny.onTranscript.mock.calls, sunny.getActiveScreen()]).toEqual([[], 'helpCountdown']);
  });

  test('does not turn other talk into commands', async () => {
    const sunny = await renderOverlay();

    await sunny.say('Got the time?');

    expect(sunny.getLastSpokenText()).toBeUndefined();
  });
});
