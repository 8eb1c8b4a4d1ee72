import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import {
  NativeSpeechRecognition,
  UTTERANCE_PAUSE_MS,
} from '@/services/voice/NativeSpeechRecognition';

import { fileSizes } from '../media/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../media/fakeFileSystem'));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

function createRecognizer() {
  const listeners = new Set<{ name: string; listener: (event: unknown) => void }>();
  const library = {
    start: jest.fn(),
    abort: jest.fn(),
    setCategoryIOS: jest.fn(),
    getAudioSessionCategoryAndOptionsIOS: jest.fn(() => ({
      category: 'playAndRecord',
      mode: 'default',
    })),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['en-US'] })),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    addListener(name: string, listener: (event: unknown) => void) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  };
  Object.assign(ExpoSpeechRecognitionModule, library);
  const emitEvent = (eventName: string, event: unknown = null) =>
    [...listeners]
      .filter(({ name }) => name === eventName)
      .forEach(({ listener }) => listener(event));
  return { library, emitEvent, recognition: new NativeSpeechRecognition() };
}

async function startSession(recognizer = createRecognizer()) {
  const request = {
    isContinuous: true,
    expectedPhrases: ['Hey Sunny'],
    onPartialTranscript: jest.fn(),
    onTranscript: jest.fn(),
    onEnd: jest.fn(),
  };
  const stopListening = recognizer.recognition.startListening(request);
  await jest.advanceTimersByTimeAsync(0);
  return { ...recognizer, request, stopListening };
}

function setPlatform(name: 'android' | 'ios', version: number, locale = 'en-US') {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.mocked(Settings.get).mockReturnValue([locale, 'en-US']);
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android', 34);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the voice mode', () => {
  test('is wake_phrase with on-device support, the language and the permission', async () => {
    expect(await createRecognizer().recognition.getVoiceMode()).toBe('wake_phrase');
  });

  test.each([
    ['android', 32, 'en-US'],
    ['ios', 18, 'es-US'],
  ] as const)(
    'is unsupported on %s %d in %s, where audio could leave the device',
    async (...platform) => {
      setPlatform(platform[0], platform[1], platform[2]);

      expect(await createRecognizer().recognition.getVoiceMode()).toBe('unsupported');
    },
  );

  test('is unsupported without on-device recognition', async () => {
    const { library, recognition } = createRecognizer();
    library.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await recognition.getVoiceMode()).toBe('unsupported');
  });

  test('is language_missing until English is installed', async () => {
    const { library, recognition } = createRecognizer();
    library.getSupportedLocales.mockResolvedValue({ installedLocales: [] });

    expect(await recognition.getVoiceMode()).toBe('language_missing');
  });

  test('is permission_denied without the microphone', async () => {
    const { library, recognition } = createRecognizer();
    library.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

    expect(await recognition.getVoiceMode()).toBe('permission_denied');
  });
});

describe('a session', () => {
  test('requires on-device recognition', async () => {
    const { library } = await startSession();

    expect(library.start).toHaveBeenCalledWith(
      expect.objectContaining({ requiresOnDeviceRecognition: true, continuous: true }),
    );
  });

  test("on iOS uses the device's language, whose on-device support was checked", async () => {
    setPlatform('ios', 18, 'en-GB');

    const { library } = await startSession();

    expect(library.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-GB' }));
  });

  test('fails without opening the microphone once on-device support has ended', async () => {
    const recognizer = createRecognizer();
    recognizer.library.supportsOnDeviceRecognition.mockReturnValue(false);

    const { library, request } = await startSession(recognizer);

    expect(library.start).not.toHaveBeenCalled();
    expect(request.onEnd.mock.calls).toEqual([[true]]);
  });

  test.each([
    ['end', null, [['hey sunny']]],
    ['error', { error: 'no-speech' }, [['hey sunny']]],
    ['error', { error: 'interrupted' }, []],
  ])(
    'that ends on %s %j after a partial result delivers %j',
    async (name, event, expectedCalls) => {
      const { emitEvent, request } = await startSession();
      emitEvent('result', { isFinal: false, results: [{ transcript: 'hey sunny' }] });

      emitEvent(name, event);
      await jest.runAllTimersAsync();

      expect(request.onTranscript.mock.calls).toEqual(expectedCalls);
    },
  );

  test('that is stopped by its last transcript does not report an end', async () => {
    const { emitEvent, request, stopListening } = await startSession();
    request.onTranscript.mockImplementation(stopListening);
    emitEvent('result', { isFinal: false, results: [{ transcript: 'hey sunny' }] });

    emitEvent('end');

    expect(request.onEnd).not.toHaveBeenCalled();
  });

  test("on Android deletes the recorder's file, and no other", async () => {
    fileSizes.set('file:///cache/temp_1.pcm', 0).set('file:///cache/font.ttf', 100);
    const { stopListening } = await startSession();

    stopListening();
    await jest.runAllTimersAsync();

    expect([...fileSizes.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  test('delivers a final result once', async () => {
    const { emitEvent, request } = await startSession();

    emitEvent('result', { isFinal: false, results: [{ transcript: 'hey' }] });
    emitEvent('result', { isFinal: true, results: [{ transcript: ' hey sunny' }] });
    jest.advanceTimersByTime(UTTERANCE_PAUSE_MS);
    emitEvent('end');

    expect(request.onTranscript.mock.calls).toEqual([['hey sunny']]);
  });

  test('takes a pause as the end of an utterance that gets no final result', async () => {
    const { emitEvent, request } = await startSession();

    emitEvent('result', { isFinal: false, results: [{ transcript: 'hey sunny' }] });
    jest.advanceTimersByTime(UTTERANCE_PAUSE_MS);

    expect(request.onTranscript).toHaveBeenCalledWith('hey sunny');
    expect(request.onEnd).toHaveBeenCalledWith(false);
  });

  test.each([
    ['no-speech', false],
    ['audio-capture', true],
  ])('ends once after the error %s, with hasFailed %s', async (error, expectedHasFailed) => {
    const { emitEvent, request } = await startSession();

    emitEvent('error', { error });
    emitEvent('end');

    expect(request.onEnd.mock.calls).toEqual([[expectedHasFailed]]);
  });

  test("is not ended by the previous session's end event", async () => {
    const firstSession = await startSession();
    firstSession.stopListening();
    const { library, emitEvent, request } = await startSession(firstSession);

    emitEvent('end');
    await jest.advanceTimersByTimeAsync(0);

    expect(library.start).toHaveBeenCalledTimes(2);
    expect(request.onEnd).not.toHaveBeenCalled();
  });

  test('that starts after it was stopped is aborted again', async () => {
    const { library, emitEvent, stopListening } = await startSession();
    stopListening();

    emitEvent('start');

    expect(library.abort).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['default', 1],
    ['videoChat', 0],
  ])('stopped in the audio mode %s restores playback %d times', async (mode, expectedCount) => {
    const { library, stopListening } = await startSession();
    library.getAudioSessionCategoryAndOptionsIOS.mockReturnValue({
      category: 'playAndRecord',
      mode,
    });

    stopListening();
    await jest.runAllTimersAsync();

    expect(library.setCategoryIOS).toHaveBeenCalledTimes(expectedCount);
  });
});
