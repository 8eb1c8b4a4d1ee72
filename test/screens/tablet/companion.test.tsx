import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { MINUTE_MS } from '@/domain/time';
import { chooseScreenAtom, recordTouchAtom } from '@/stores/activity';
import { hasNetworkAtom } from '@/stores/connection';
import { familyAnswersAtom } from '@/stores/dialogContext';
import { startHelpAtom } from '@/stores/help';
import { voiceRemindersAtom } from '@/stores/reminderAtoms';

import { createTestServices } from '../../services';
import { renderSunny } from '../../support/renderSunny';
import { pressButton } from '../../support/interactions';

async function openSunny(options?: Parameters<typeof renderSunny>[0]) {
  const sunny = await renderSunny(options);
  await act(async () => {
    sunny.store.set(recordTouchAtom);
    sunny.store.set(chooseScreenAtom, 'companion');
  });
  return sunny;
}

function holdModelReply(sunny: Awaited<ReturnType<typeof renderSunny>>) {
  let resolveReply = (_text: string) => {};
  sunny.services.companion.replies.push(new Promise((resolve) => (resolveReply = resolve)));
  return (text: string) => act(async () => resolveReply(text));
}

describe("Sunny's screen", () => {
  test('greets the recipient and then listens', async () => {
    const sunny = await openSunny();

    expect(sunny.getLastSpokenText()).toBe('Hello, Ruth. What would you like to do?');
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('shows Speaking and the caption while Sunny speaks', async () => {
    const sunny = await renderSunny();
    const finishSpeech = sunny.holdSpeech();

    await sunny.say('Hey Sunny, got the time?');

    expect(screen.getByText('Speaking')).toBeOnTheScreen();
    expect(screen.getByText("It's 9:41 AM.")).toBeOnTheScreen();
    await finishSpeech();
  });

  test('hides Speak and answers typing when the microphone is denied', async () => {
    const services = createTestServices();
    services.speechRecognition.voiceMode = 'permission_denied';
    const sunny = await openSunny({ services });
    expect(screen.queryByRole('button', { name: 'Speak' })).toBeNull();

    await pressButton('Type');
    await userEvent.type(screen.getByLabelText('Your message to Sunny'), 'Got the time?');
    await pressButton('Send');

    expect(sunny.getLastSpokenText()).toBe("It's 9:41 AM.");
  });

  test('hides the activities when the companion is off', async () => {
    await openSunny({ settings: { companion_enabled: false } });

    expect(screen.queryByRole('button', { name: 'Trivia' })).toBeNull();
  });

  test('forgets its question when it closes', async () => {
    const sunny = await renderSunny();
    await sunny.say('Hey Sunny, remind me to walk at 4');

    await pressButton('Home');
    await sunny.say('Hey Sunny, yes');

    expect(sunny.store.get(voiceRemindersAtom)).toEqual([]);
  });

  test('gives a family answer through its last day and not after', async () => {
    const sunny = await renderSunny();
    const answer = {
      id: crypto.randomUUID(),
      question: 'When is Dana coming?',
      answer: 'Today!',
      ends_on: '2027-01-11',
    };
    await act(() => sunny.store.set(familyAnswersAtom, [answer]));

    await sunny.say('Hey Sunny, when is Dana coming?');
    expect(sunny.getLastSpokenText()).toBe('Today!');

    await sunny.setTime('2027-01-12T09:00:00-05:00');
    await sunny.say('Hey Sunny, when is Dana coming?');
    expect(sunny.getLastSpokenText()).toMatch(/can't answer/);
  });
});

describe('open chat', () => {
  test('shows Thinking until the model replies', async () => {
    const sunny = await renderSunny();
    const sendReply = holdModelReply(sunny);

    await sunny.say('Hey Sunny, I grew roses');
    expect(screen.getByText('Thinking')).toBeOnTheScreen();

    await sendReply('Which color?');
    expect(sunny.getLastSpokenText()).toBe('Which color?');
  });

  test('sends the earlier turns along', async () => {
    const sunny = await renderSunny();
    sunny.services.companion.replies.push('Which color?');
    await sunny.say('Hey Sunny, I grew roses');

    await sunny.say('Yellow');

    expect(sunny.services.companion.lastTurns.map(({ content }) => content)).toEqual([
      'I grew roses',
      'Which color?',
      'Yellow',
    ]);
  });

  test('carries on from the bundled prompts offline', async () => {
    const sunny = await renderSunny();
    sunny.services.companion.replies.push('An online reply.');
    act(() => sunny.store.set(hasNetworkAtom, false));

    await sunny.say('Hey Sunny, I grew roses');

    expect(sunny.getLastSpokenText()).toMatch(/^Thank you for telling me\. .+\?$/);
  });

  test('does not speak a late reply over Help', async () => {
    const sunny = await renderSunny();
    const sendReply = holdModelReply(sunny);
    await sunny.say('Hey Sunny, I grew roses');
    await act(async () => sunny.store.set(startHelpAtom));

    await sendReply('Which color?');

    expect(sunny.getLastSpokenText()).toBeUndefined();
  });
});

describe('a timer', () => {
  async function startTimer(sunny: Awaited<ReturnType<typeof renderSunny>>) {
    await sunny.say('Hey Sunny, set a timer for five minutes');
    return sunny.services.clock.getTime() + 5 * MINUTE_MS;
  }

  test('rings at its end and not before', async () => {
    const sunny = await renderSunny();
    const endsAt = await startTimer(sunny);

    await sunny.setTime(endsAt - 1000);
    expect(sunny.getActiveScreen()).not.toBe('timer');

    await sunny.setTime(endsAt);
    expect(sunny.services.sounds.playSound).toHaveBeenCalledWith('chime');
    expect(sunny.getLastSpokenText()).toBe('Ruth, your timer for 5 minutes is done.');
  });

  test('survives a restart', async () => {
    const firstRun = await renderSunny();
    const endsAt = await startTimer(firstRun);
    firstRun.unmount();
    const secondRun = await renderSunny({ services: firstRun.services });

    await secondRun.setTime(endsAt);

    expect(secondRun.getActiveScreen()).toBe('timer');
  });

  test('is stopped by voice', async () => {
    const sunny = await renderSunny();
    await sunny.setTime(await startTimer(sunny));

    await sunny.say('Stop');

    expect(sunny.getActiveScreen()).not.toBe('timer');
  });

  test('stops ringing by itself when nobody answers', async () => {
    const sunny = await renderSunny();

    await sunny.setTime((await startTimer(sunny)) + 15 * MINUTE_MS);

    expect(sunny.getActiveScreen()).not.toBe('timer');
  });

  test('is set by taps alone', async () => {
    const sunny = await openSunny({ settings: { wake_enabled: false } });

    await pressButton('Timer');
    await pressButton('15 minutes');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(sunny.microphone.sessionCount).toBe(0);
  });
});

describe('painting', () => {
  async function startPainting(title: string) {
    const sunny = await openSunny();
    await pressButton('Painting');
    await pressButton(title);
    const touch = { nativeEvent: { pageX: 40, pageY: 40, locationX: 10, locationY: 10 } };
    fireEvent(screen.getByLabelText('Canvas'), 'responderGrant', touch);
    fireEvent(screen.getByLabelText('Canvas'), 'responderRelease', touch);
    return sunny;
  }

  afterEach(() => jest.restoreAllMocks());

  test('speaks each step of a guide and selects its color', async () => {
    const sunny = await startPainting('Sailboat');

    await pressButton('Next step');

    expect(sunny.getLastSpokenText()).toBe('Set a brown boat on the water.');
    expect(screen.getByRole('button', { name: 'Brown, selected' })).toBeOnTheScreen();
  });

  test('is still there after the screen has closed', async () => {
    const sunny = await startPainting('Sailboat');
    act(() => sunny.store.set(chooseScreenAtom, null));

    await sunny.say("Hey Sunny, let's paint");

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('is kept when it cannot be sent', async () => {
    const sunny = await startPainting('My own idea');
    const [picture] = screen.getByLabelText('Canvas').findAllByType(Svg);
    jest.spyOn(picture?.instance, 'toDataURL').mockImplementation(() => {
      throw new Error('The export failed');
    });

    await pressButton('Send to family');

    expect(sunny.getLastSpokenText()).toMatch(/couldn't send it/);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });
});
