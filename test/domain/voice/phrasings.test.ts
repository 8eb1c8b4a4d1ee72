import { classifyUtterance } from '@/domain/voice/classifyUtterance';

test.each([
  ['What I want is a four minute timer', 'set_timer'],
  ['Make a noise in six minutes', 'set_timer'],
  ['Warn me ten minutes before my class', 'create_reminder'],
  ['Remind me at 3 to soak the beans for 2 hours', 'create_reminder'],
  ['Make sure I phone the vet', 'create_reminder'],
  ['Is there any way you could remind me to lock up?', 'create_reminder'],
  ['Am I doing anything on Labor Day?', 'get_schedule'],
  ['Is the eye doctor penciled in for me?', 'get_schedule'],
  ['Let me hear my appointments', 'get_schedule'],
  ['Tell me time', 'get_time'],
  ['Quick question, how late is it?', 'get_time'],
  ['Some jazz, if you don’t mind', 'play_music'],
  ['Remimd me about lunch', 'create_reminder'],
  ['Waether today', 'get_weather'],
  ["See if it'll be sunny tomorrow", 'get_weather'],
  ['Could you fill me in on the time?', 'get_time'],
  ["What's the date in Perth?", 'get_date'],
  ["What's it going to be like tomorrow?", 'get_weather'],
  ['Is Tucson hot today?', 'get_weather'],
  ['What is the temperature of Boston?', 'get_weather'],
  ["I'd like to hear some piano", 'play_music'],
  ['Play The Gambler by Kenny Rogers', 'play_music'],
  ['Play music for the card game', 'play_music'],
  ['That was a good one, tell another joke', 'tell_joke'],
  ['Call the weather line', 'start_call'],
  ['Put me in touch with Aunt Jo', 'start_call'],
])('"%s" is %s', (utterance, expectedIntent) => {
  expect(classifyUtterance(utterance)).toBe(expectedIntent);
});

test.each([
  'Show me pictures of penguins',
  'Put the subtitles on',
  "Let's play twenty questions",
  'Give me a two minute speech idea',
  'What is wind power?',
  'Who makes aspirin?',
  'What is cholesterol?',
  'Rewind me to the start',
  'The concert was lovely',
  'How many cups in a gallon?',
  'Is everything okay today?',
])('"%s" starts nothing', (utterance) => {
  expect(classifyUtterance(utterance)).toBe('none');
});
