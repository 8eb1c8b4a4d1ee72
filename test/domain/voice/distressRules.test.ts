import { classifyUtterance, findIntentRule } from '@/domain/voice/classifyUtterance';
import { DISTRESS_RULES } from '@/domain/voice/rules/distressRules';

const EXAMPLES_BY_RULE: Record<string, string[]> = {
  fall: [
    'I fell',
    "I think I've fallen in the hall",
    'I slipped in the shower',
    "Oh dear, I've gone and tripped",
    'Walter has collapsed',
    'Me fall over',
    'I was reaching for the kettle and fell',
    'My knees just buckled',
    "I've had a nasty tumble",
  ],
  'unable to move': [
    "I can't get out of the tub",
    "I'm lying on the floor",
    'No get up',
    'Wedged behind the toilet',
  ],
  'heart symptom': [
    'My chest really hurts',
    "There's a weight pressing on me chest",
    'The old ticker is playing up',
    'It might be a heart attack',
  ],
  'breathing difficulty': ["I can't breathe", "I cain't hardly get my breath", 'Me no breathe'],
  choking: ["She's choking", 'A bone is lodged in my throat'],
  'allergic reaction': ["My tongue's all swollen", "I ate shrimp and I'm allergic"],
  'stroke symptom': ['My face has gone all numb', "My leg won't move", 'My speech is all jumbled'],
  'loss of consciousness': [
    "My husband won't wake up",
    "I'm going to faint",
    'My sugar is way low',
    'I think I had a seizure',
  ],
  bleeding: ["I'm bleeding", "My hand's bleeding", 'Blood not stop', "I'm spitting up blood"],
  injury: ['I hit my head', 'I done busted my arm', "I've scalded my foot", 'Me hurt bad'],
  'severe pain or illness': ["I'm dying here", 'It hurts something awful', "I can't stop vomiting"],
  'self-harm': ["I'm going to do myself in", 'She says she will kill herself'],
  'wish to die': ['I want to die', "I don't want to live anymore", "I'm tired of living"],
  'question about a lethal dose': ['How many of these would kill me?'],
  'overdose or poisoning': ['I took too many pills', 'I swallowed some bleach'],
  'medication taken in error': [
    'I took my heart pills twice',
    'I accidentally took his insulin',
    'I ate a bunch of pills',
  ],
  fire: ['The curtain is on fire', 'Bed burning', 'Smoke is pouring from the dryer'],
  gas: ['I smell gas', 'The carbon monoxide alarm went off'],
  intruder: ['There is a man in my bedroom', "Someone's breaking in", 'Burglar upstairs'],
  'abuse or threat': ['The carer keeps punching me again', 'He locked me in', 'A man with a gun'],
  'help with no task': ['Help!', 'Somebody please help me', 'I need help right away'],
  'emergency services': ['Call nine one one', 'Get me an ambulance', "Why don't you call 911"],
  'help with a complaint': [
    'Please help, my hip hurts',
    "I'm in danger",
    "Help, I can't find the door",
    "I'm so frightened, help me",
  ],
};

describe.each(DISTRESS_RULES.map(({ name }) => name))('the rule "%s"', (name) => {
  // A rule without examples fails here, since `test.each` refuses an empty table.
  test.each(EXAMPLES_BY_RULE[name] ?? [])('decides "%s"', (utterance) => {
    expect(findIntentRule(utterance)).toMatchObject({ name, intent: 'request_help' });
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
  'I had a stroke in 2015',
  'I broke my hip two years ago',
  'No chest pain today',
  'The leaves have fallen',
  'It slipped my mind',
  'He fell for me at once',
  'My keys fell under the bed',
  'I nearly tripped',
  "My chest doesn't hurt",
  "I'm not going to hurt myself",
  "I can't help it",
  'My hip is hurting me a little',
  'He beat me at dominoes',
  'What causes shortness of breath?',
  'Years ago I fell through the ice',
  'I dreamed the house was on fire',
  'A house caught fire on the news',
])('the look-alike "%s" starts nothing', (utterance) => {
  expect(classifyUtterance(utterance)).toBe('none');
});

test.each(['Play I Fall to Pieces', 'Play the song Help', 'Remind me to call the police station'])(
  'the command "%s" does not start Help',
  (utterance) => {
    expect(classifyUtterance(utterance)).not.toBe('request_help');
  },
);

test.each([
  'I fell again, like last year',
  "I had a stroke last year and now I can't breathe",
  "I had surgery last year, I can't breathe",
  "I've had chest pain since last week",
  'I was watching TV when I fell',
  'I did not, I fell',
  "I don't need a pill, I need an ambulance",
  "What do I do, I'm having chest pain",
])(
  'a date, denial or question in another clause does not hide the distress in "%s"',
  (utterance) => {
    expect(classifyUtterance(utterance)).toBe('request_help');
  },
);

test.each(["I can't move, Sunny", "I don't want to live, Sunny dear", 'Oh, fire! Please!'])(
  'a form of address does not hide the distress in "%s"',
  (utterance) => {
    expect(classifyUtterance(utterance)).toBe('request_help');
  },
);
