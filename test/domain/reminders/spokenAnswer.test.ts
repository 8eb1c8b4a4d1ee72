import { parseSpokenAnswer } from '@/domain/reminders/spokenAnswer';

test.each(['Done.', 'Hey Sunny, I’m done', 'Yes, I took it', "I've taken my pills, thank you"])(
  '"%s" means done',
  (transcript) => expect(parseSpokenAnswer(transcript)).toBe('done'),
);

test.each(['Later', 'Remind me later, please', 'No, not yet', "I'll take it later"])(
  '"%s" means later',
  (transcript) => expect(parseSpokenAnswer(transcript)).toBe('later'),
);

test.each(["I'm not done", 'Have I taken it', 'Done?', 'Okay', 'Yes', 'The roast is done'])(
  '"%s" is not an answer',
  (transcript) => expect(parseSpokenAnswer(transcript)).toBeNull(),
);
