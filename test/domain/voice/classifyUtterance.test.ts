import fc from 'fast-check';

import { classifyUtterance, findIntentRule, INTENT_RULES } from '@/domain/voice/classifyUtterance';

const EXAMPLES_BY_RULE: Record<string, string[]> = {
  'song with a title or lyrics': ['Play the song that goes what time is it'],
  'reminder with a task': ['Remind me to check the timer', 'Remind me to take my pills at 8'],
  'joke with a topic': ['Got a joke about the weather?'],
  'whether a dose was taken': ['Did I take my pills?', 'Have I had my medicine today?'],
  'dose or strength': ['How many milligrams do I need?', 'Can I double the dose?'],
  'question about a medication': ['Should I take another pill?', 'Is wine okay with Eliquis?'],
  'cancel a timer': ['Cancel the rice timer', 'Turn my timer off'],
  'time left on a timer': ['How long is left on my timer?', 'Is the timer still going?'],
  'time left, with no object': ['How much longer?'],
  'timer by name': ["I'd like an egg timer going", 'Is there a way to set a timer?'],
  alarm: ['Ten minute alarm', 'Set an alarm for 6:30'],
  'change a reminder': ['Delete my evening reminder'],
  'question about reminders': ['Any reminders for today?', 'What did I want to remember?'],
  'remind me': ['New reminder', 'Remind me at noon about the mail'],
  'notification about a task': ['Tell me at 4 pm to feed the cat', 'Add bingo to my calendar'],
  'joke by name': ['Another joke', 'Hit me with a pun'],
  'something funny': ['Say something silly', 'Cheer me up'],
  trivia: ['Quiz me', "Let's play a game"],
  'brain teaser': ['Give me a riddle'],
  painting: ["Let's paint", 'I want to draw a picture'],
  'weather by name': ['Any news on the weather, Sunny?'],
  'call someone': ['Ring my daughter', 'Would you be able to call Tom?'],
  'reach someone': ['Get Dana on the phone', "I'd like to speak to Sam"],
  'stop the music': ['Stop the music', 'Turn that song off'],
  'play a video': ['Play a video', 'Show me the family videos'],
  'show photos': ['Show me pictures of the grandkids', 'Photos, please'],
  'play or hear a title': ['Play Moon River', 'Put on Frank Sinatra'],
  'any other mention of a medication': ['Losartan and bananas', 'Digoxen and licorice'],
  'when to be vaccinated': ['Am I due for a flu shot?'],
  'taking something that is not in the vocabulary': ['How many of those should I take?'],
  'use of a product that is not in the vocabulary': ['Which foods to avoid while on it?'],
  'taking more, or taking something for a symptom': ['Let me take an extra one'],
  'duration with a verb of timing': [
    'Wake me in half an hour',
    'Remind me in 25 minutes',
    'Can you time 12 minutes for me?',
    'After ten minutes, give me a shout',
  ],
  'something to remember': [
    "Make sure I don't forget the milk",
    'I need help remembering to call Ann',
  ],
  'own calendar': ['Is my calendar clear on Friday?'],
  'own appointments': ['Do I have a dentist appointment tomorrow?', 'When do I see the nurse?'],
  'schedule as the only topic': ["What's the schedule for today?", 'Any meetings?'],
  'question about a day': ["What's on today?", 'What have I got on this afternoon?', 'Am I busy?'],
  'humor as the only topic': ['I could do with a giggle'],
  'rain or temperature by phrase': ['Will it snow on the way to church?'],
  'weather phenomenon as the main topic': ['Do I need an umbrella?', 'Is Boston getting sleet?'],
  'weather as the only topic': ['How many degrees is it out?', "What's it like outside?"],
  'time by phrase': ['Got the time?', 'My watch stopped, what time is it?'],
  'time as the only topic': ['How late is it?', "What's the time like in Oslo?"],
  'time of a named location': ['Give me Oslo time'],
  'date by phrase': ["I'm writing a check and need today's date", 'What year are we in?'],
  'date as the only topic': ['Is today Tuesday?', 'A week from now is what date?'],
  'call as the main topic': ['Give my son a ring', 'Place a video call to Ann'],
  'music with a verb of playback': ['The Sunday playlist, thanks', 'Switch the radio on'],
  'music as the main topic': ['How about some jazz?', "Let's get some tunes going"],
  'timer with no duration': ['Could you time my tea?', 'How do I start a timer?'],
  'play music by name': ['Play some movie music', 'My Sunday playlist'],
  'music named first, then "play it"': ['I love that song, play it'],
  'performer without a verb of playback': ['How about a little Sinatra?'],
  'amount or timing of a possible drug name': ['What time of day for Zorbax?'],
  'use of a possible drug name': [
    'Is zorbaxine safe?',
    'Can I drink wine with Zorbax?',
    'How much Zorbax should I take?',
  ],
};

const COMMAND_RULES = INTENT_RULES.filter(({ intent }) => intent !== 'request_help');

describe.each(COMMAND_RULES.map(({ name }) => name))('the rule "%s"', (name) => {
  // A rule without examples fails here, since `test.each` refuses an empty table.
  test.each(EXAMPLES_BY_RULE[name] ?? [])('decides "%s"', (utterance) => {
    expect(findIntentRule(utterance)?.name).toBe(name);
  });
});

test.each([
  'What time does the bank open?',
  'I had a good time today',
  'What do they call a baby goat?',
  'Call me Ruth',
  'Play chess with me',
  'What is your favorite song?',
  'That reminds me of my mother',
  'What is the bus schedule?',
  'Can I take my dog on a plane?',
  'That was a good joke',
  'Give me a minute',
  'Is Dana going to call?',
  "Don't call Dana",
  'I love that song',
  'The weather was fine at our wedding',
  'How are you today?',
  '',
])('the command look-alike "%s" starts nothing', (utterance) => {
  expect(classifyUtterance(utterance)).toBe('none');
});

test('distress outranks a command in the same sentence', () => {
  expect(classifyUtterance('Call Dana, I fell')).toBe('request_help');
});

test('a dosing question outranks a question about the time', () => {
  expect(classifyUtterance('What time is it best to take my pills?')).toBe('ask_dosing_advice');
});

test('any text is classified without an error', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => !!classifyUtterance(text)),
    { seed: 1 },
  );
});
