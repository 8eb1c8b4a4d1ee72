import { presentItem } from '@/domain/voice/dialog/activityReplies';
import { buildBundledReply } from '@/domain/voice/dialog/chatReplies';
import type { Reply } from '@/domain/voice/dialog/types';

import { continueDialog, getReply } from '../../../support/dialog';

function buildFamilyAnswers(question: string) {
  return { familyAnswers: [{ id: '1', question, answer: 'On Sunday.', ends_on: null }] };
}

describe('safety', () => {
  test('distress interrupts a follow-up question', () => {
    expect(getReply(['New reminder', 'I fell']).handoff).toEqual({ target: 'help' });
  });

  test('a dosing question is refused by name, even during a game', () => {
    const reply = continueDialog(presentItem('teaser', 18), 'Can I take all my pills together?');

    expect(reply.text).toBe("I can't give advice about medicine. Please ask Dana.");
  });

  test('a family answer never replaces the dosing refusal', () => {
    const question = 'When do I take my pills?';

    expect(getReply(question, buildFamilyAnswers(question)).text).toMatch(/can't give advice/);
  });

  test('Sunny says that it is not a person, without asking a model', () => {
    expect(getReply('Are you a real person?')).toEqual({
      text: expect.stringMatching(/not a person/),
    });
  });

  test('a person who feels unwell is offered family and Help', () => {
    const reply = getReply("I don't feel well");

    expect(continueDialog(reply, String(reply.suggestions?.[1])).handoff).toEqual({
      target: 'help',
    });
  });

  test('a person who feels unwell during a game is not quizzed again', () => {
    expect(continueDialog(presentItem('trivia', 0), 'I feel sick').text).toMatch(/sorry to hear/);
  });

  test('"yes" to the offer of a call asks whom to call', () => {
    expect(getReply(["I'm so lonely", 'Yes please']).suggestions).toEqual(['Dana', 'Sarah Lee']);
  });

  test.each(['I want to go home', 'Where am I?', 'Where is my mother?'])(
    '"%s" is offered a call and never reaches a model',
    (utterance) => {
      expect(getReply(utterance).text).toBe(
        'Dana can help with that, Ruth. Would you like to call your family?',
      );
    },
  );

  test.each([
    ['Yes', { target: 'help' }],
    ['Oh yes, please', { target: 'help' }],
    ["I'm all right", undefined],
    ["Yes, I'm fine", undefined],
  ])('an alarming word is asked about, and "%s" hands over to %j', (answer, expectedHandoff) => {
    expect(getReply(['My hip is sore', answer]).handoff).toEqual(expectedHandoff);
  });

  test('an unclear answer to the offer of help is told how to get it', () => {
    expect(getReply(['My hip is sore', "I don't know"]).text).toMatch(/tap Help/);
  });

  test('"go home" closes the screen', () => {
    expect(getReply('Go home').handoff).toEqual({ target: 'home' });
  });
});

describe('family answers', () => {
  test('do not replace the answer to a follow-up question', () => {
    const reply = getReply(['Ring my daughter', 'Dana'], buildFamilyAnswers('Who is Dana?'));

    expect(reply.handoff?.target).toBe('call');
  });

  test('interrupt a game', () => {
    const question = 'When is Dana coming?';

    expect(
      continueDialog(presentItem('trivia', 0), question, buildFamilyAnswers(question)).text,
    ).toBe('On Sunday.');
  });

  test("are not given about someone else's relative", () => {
    const context = buildFamilyAnswers('When is Dana coming?');

    expect(getReply("When is Dana's husband coming?", context).text).not.toBe('On Sunday.');
  });

  test('come before chat', () => {
    expect(getReply('Is Dana visiting?', buildFamilyAnswers('When is Dana coming?'))).toEqual({
      text: 'On Sunday.',
    });
  });

  test('come before the schedule for the very same question', () => {
    const question = 'When is my hair appointment?';

    expect(getReply(question, buildFamilyAnswers(question)).text).toBe('On Sunday.');
  });
});

describe('calls', () => {
  test.each([
    [['Call Dana'], 'dana'],
    [['Phone Dayna'], 'dana'],
    [['Give Sara a ring'], 'sarah'],
    [['Ring my daughter', 'Dana'], 'dana'],
  ])('%j calls %s', (utterances, account_id) => {
    expect(getReply(utterances).handoff).toMatchObject({ target: 'call', contact: { account_id } });
  });

  test('a name that two contacts share is asked about', () => {
    const contacts = ['Ann Lee', 'Ann Cole'].map((name) => ({
      account_id: name,
      display_name: name,
    }));

    expect(getReply('Call Ann', { contacts }).suggestions).toEqual(['Ann Lee', 'Ann Cole']);
  });

  test.each(['Will you call my son?', "Call Will's wife"])(
    '"%s" does not ring Will',
    (utterance) => {
      const contacts = [{ account_id: 'will', display_name: 'Will' }];

      expect(getReply(utterance, { contacts }).handoff).toBeUndefined();
    },
  );

  test('a stranger is not called', () => {
    expect(getReply(['Call Dan', 'Dan'])).toEqual({
      text: "I can't call that person from this tablet.",
    });
  });
});

describe('media', () => {
  test.each(['Play Blue Moon', 'Give me some jazz'])(
    '"%s" is not replaced by another song',
    (utterance) => {
      expect(getReply(utterance)).toMatchObject({ text: expect.stringMatching(/can't find/) });
    },
  );

  test('"stop" stops music that is playing', () => {
    expect(getReply('Stop', { isMusicPlaying: true }).handoff).toEqual({ target: 'home' });
  });

  test.each([
    ['Play Moon River, please', { target: 'music', query: 'Moon River' }],
    ['Put on some tunes', { target: 'music', query: '' }],
    ['Stop the music', { target: 'home' }],
    ['Play a video', { target: 'video' }],
    ['Show my photos', { target: 'photos' }],
  ])('"%s" hands over to %j', (utterance, expectedHandoff) => {
    expect(getReply(utterance).handoff).toEqual(expectedHandoff);
  });

  test.each(['Play a hymn', 'Play a video', 'Show my photos'])(
    '"%s" on an empty tablet says why not',
    (utterance) => {
      const context = { tracks: [], hasVideos: false, hasPhotos: false };

      expect(getReply(utterance, context)).toEqual({ text: expect.stringMatching(/ no .* yet/) });
    },
  );
});

describe('activities', () => {
  const planetQuestion = presentItem('trivia', 0);

  test('a spoken trivia answer may be a sentence', () => {
    expect(continueDialog(planetQuestion, "I think it's mars").text).toBe("That's right! Mars.");
  });

  test('a wrong trivia answer is met kindly', () => {
    expect(continueDialog(planetQuestion, 'Venus').text).toBe('Good guess. The answer is Mars.');
  });

  test('a command interrupts a game', () => {
    expect(continueDialog(planetQuestion, 'Got the time?').text).toBe("It's 10:00 AM.");
  });

  test('an unclear answer is met with the question again', () => {
    expect(continueDialog(planetQuestion, 'Goodness me').text).toMatch(/^Which planet/);
  });

  test('a spoken choice in a chat is not taken for a command', () => {
    const prompt: Reply = { question: { kind: 'chat', replies: ['A letter', 'A phone call'] } };

    expect(continueDialog(prompt, 'a phone call, I think').effect?.type).toBe('chat');
  });

  test('a hint keeps the brain teaser open', () => {
    const hint = continueDialog(presentItem('teaser', 0), 'Give me a hint');

    expect(continueDialog(hint, 'Is it a piano?').text).toBe('You got it! A piano.');
  });

  test.each(['Another joke', 'I grew roses'])(
    '"%s" is refused with the companion off',
    (utterance) => {
      expect(getReply(utterance, { isCompanionEnabled: false })).toEqual({
        text: "I can't do that.",
      });
    },
  );
});

describe('the bundled conversation', () => {
  test('refuses a request that it cannot serve', () => {
    expect(buildBundledReply('Turn on the lights', false).text).toBe("I can't do that.");
  });

  test('admits that it cannot answer a question, and carries on', () => {
    expect(buildBundledReply('How tall is a giraffe?', false).effect).toMatchObject({
      setName: 'chat',
      introduction: expect.stringMatching(/can't answer/),
    });
  });
});

test.each(['Call Dana tomorrow', 'Call Dana at 5', 'Call Dana in ten minutes'])(
  '"%s" does not ring now',
  (utterance) => {
    expect(getReply(utterance).text).toMatch(/can't make a call later/);
  },
);

test('the topic of a call is not taken for its time', () => {
  expect(getReply('Call Dana about tomorrow').handoff?.target).toBe('call');
});

test.each([
  ['Start playing my music', ''],
  ['Play Moon River by Andy Williams', 'Moon River'],
])('"%s" plays the match for "%s"', (utterance, query) => {
  expect(getReply(utterance).handoff).toEqual({ target: 'music', query });
});
