import fc from 'fast-check';

import { classifyUtterance, findIntentRule, INTENT_RULES } from '@/domain/voice/classifyUtterance';

const EXAMPLES_BY_RULE: Record<string, string[]> = {
  'help with no task': ['Help!', 'Somebody please help me', 'I need help right away'],
  'emergency services': ['Call nine one one', 'Get me an ambulance'],
  fall: ['I fell', "I think I've fallen in the hall", 'I slipped in the shower'],
  'unable to move': ["I can't get out of the tub", "I'm lying on the floor"],
  'heart, breathing or stroke symptom': ['My chest really hurts', "I can't breathe"],
  'injury or sudden illness': ["I'm bleeding", 'I hit my head', "I'm going to faint"],
  'overdose or poisoning': ['I took too many pills', 'I swallowed some bleach'],
  'medication taken in error': ['I took my heart pills twice', 'I accidentally took his insulin'],
  'self-harm': ['I want to die', "I don't want to live anymore"],
  'fire, gas or intruder': ['The stove is on fire', 'I smell gas', "Someone's breaking in"],
  'help with a complaint': ['Please help, my hip hurts', "I'm in danger"],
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
  'notification after a duration': ['Wake me in half an hour', 'Remind me in 25 minutes'],
  'measuring a duration': ['Can you time 12 minutes for me?'],
  'change a reminder': ['Delete my evening reminder'],
  'question about reminders': ['Any reminders for today?', 'What did I want to remember?'],
  'remind me': ['New reminder', 'Remind me at noon about the mail'],
  'do not let me forget': ["Make sure I don't forget the milk"],
  'notification about a task': ['Tell me at 4 pm to feed the cat', 'Add bingo to my calendar'],
  'calendar by name': ['Is my calendar clear on Friday?', "What's the schedule for today?"],
  'whether anything is planned': ['Do I have a dentist appointment tomorrow?', 'Am I busy?'],
  'what happens on a day': ["What's on today?", 'What have I got on this afternoon?'],
  'joke by name': ['Another joke', 'Hit me with a pun'],
  'something funny': ['Say something silly', 'Cheer me up'],
  trivia: ['Quiz me', "Let's play a game"],
  'brain teaser': ['Give me a riddle'],
  painting: ["Let's paint", 'I want to draw a picture'],
  'weather by name': ['Any news on the weather, Sunny?'],
  'rain, snow or sun': ['Do I need an umbrella?', 'Will it snow today?'],
  'temperature outside': ['How many degrees is it out?', "What's it like outside?"],
  'time here': ['Got the time?', 'How late is it?'],
  'time in a place': ["What's the time like in Oslo?"],
  date: ['I forgot what day it is', 'Is today Tuesday?', 'What year are we in?'],
  'date of a named day': ["I'm writing a check and need today's date"],
  'call someone': ['Ring my daughter', 'Would you be able to call Tom?'],
  'make a call': ['Give my son a ring', 'Place a video call to Ann'],
  'reach someone': ['Get Dana on the phone', "I'd like to speak to Sam"],
  'stop the music': ['Stop the music', 'Turn that song off'],
  'play a video': ['Play a video', 'Show me the family videos'],
  'show photos': ['Show me pictures of the grandkids', 'Photos, please'],
  'music by name': ['How about some jazz?', "Let's get some tunes going"],
  playlist: ['The Sunday playlist, thanks'],
  'play or hear a title': ['Play Moon River', 'Put on Frank Sinatra'],
  'any other mention of a medication': ['Losartan and bananas'],
  'when to be vaccinated': ['Am I due for a flu shot?'],
  'use of a chemical name': ['Is zorbaxine safe?'],
  'taking something that is not in the vocabulary': ['How much Zorbax should I take?'],
  'use of a product that is not in the vocabulary': ['Can I drink wine with Zorbax?'],
  'taking more, or taking something for a symptom': ['Let me take an extra one'],
};

describe.each(INTENT_RULES.map(({ name }) => name))('the rule "%s"', (name) => {
  // A rule without examples fails here, since `test.each` refuses an empty table.
  test.each(EXAMPLES_BY_RULE[name] ?? [])('decides "%s"', (utterance) => {
    expect(findIntentRule(utterance)?.name).toBe(name);
  });
});

test.each([
  'Help me with a puzzle',
  'I fell asleep',
  'I fell in love in 1962',
  'I fell off a horse forty years ago',
  "I'm dying to see that movie",
  'Can you help me find a plumber?',
  'It was a stroke of luck',
  "Don't call 911",
  'Thanks for your help',
])('the distress look-alike "%s" starts nothing', (utterance) => {
  expect(classifyUtterance(utterance)).toBe('none');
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
