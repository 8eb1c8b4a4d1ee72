import type { IntentRule } from '../intents';
import {
  FACT_QUESTION,
  HOW_TO_QUESTION,
  matchAny,
  matchRequest,
  matchWhole,
  QUESTION_ABOUT_SUNNY,
  REMARK,
} from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';
import { GENRE, MUSIC, PERFORMER } from './musicVocabulary';

export const MUSIC_WORDS = toWordSet(`
  music song songs tune tunes playlist playlists radio play playing played listen listening put turn
  switch start begin resume shuffle queue cue stream blast crank spin throw stick fire load open
  drop hit sing fancy feel mood time nice good favorite favourite called named titled
`);
const PHOTOS = '(?:photos?|pictures?|photographs?|pics|slide ?show|photo album)';
/** A relative, an occasion or a first name. A bare plural ("huskies") names none of them. */
const FAMILY_SUBJECT =
  '(?:(?:my|our) \\w+|the (?:family|kids|children|grand\\w+|baby|boys|girls|twins|wedding|party|trip|dog|cat)|\\w+(?<!s)|us|james|chris|thomas|christmas)';
const NOT_MUSIC = matchAny(
  'games?|chess|checkers|cards|poker|bingo|solitaire|tic tac toe|20 questions|hangman|i spy',
  'scrabble|dominoes|charades|rock paper|with (?:me|you)|videos?|movies?|films?|episodes?|trailer',
  'tv|netflix|youtube',
  'podcasts?|audio ?books?|books?|news|headlines|scores?|opinion|voice ?mails?|messages?',
  'appointments?|events|recording|story|stories|poem|fact',
  'hear (?:more |all )?(?:about|from|what(?! a )|how|why|if|your?(?! are my)|me|that(?! new| 1| old)|it)',
  '(?:listen|listening) to (?:me|you(?! are my)|my (?:problems?|voice|side))',
  '(?:the|today|tomorrow|current|local|hear) (?:weather|forecast|time|date|temperature)',
  'day (?:outlook|forecast)',
  'play(?:ing)? (?:the |a round of )?(?:piano|guitar|golf|tennis|lottery)$',
  '^(?:hear any|listen to this$)|play it (?:safe|cool|by ear)',
  'wifi|bluetooth|subtitles|captions|mode|lights?|(?:my|your|some) (?:shoes|clothes)|weight',
);

const NOT_A_PLAYBACK_REQUEST = [
  FACT_QUESTION,
  REMARK,
  QUESTION_ABOUT_SUNNY,
  matchAny(
    'videos?|podcasts?|games?|volume|louder|quieter|loud|turn (?:\\w+ ){0,2}(?:up|down)|skip|photo',
    '^(?!.*\\b(?:play|hear|listen)\\b).*\\b(?:add|delete|remove|create|make|share|rename|buy|order|download|write|learn|teach|recommend|identify|rate|lyrics|sheet|lessons?|store|festival|tickets|tune (?:an?|my|up))',
  ),
];

export const MEDIA_RULES: readonly IntentRule[] = [
  {
    name: 'stop the music',
    intent: 'stop_music',
    required: [
      matchRequest(
        `(?:stop|pause|end|quit|turn off|shut off|switch off|no more|enough)(?: playing)?(?: the| this| that| my)? ${MUSIC}`,
        `(?:turn|shut|switch)(?: the| this| that| my)? ${MUSIC} off`,
        'stop playing|music off',
      ),
    ],
  },
  {
    name: 'play a video',
    intent: 'play_video',
    required: [
      matchRequest('play|replay|show|watch|see|put on|open|start|are there|is there|do i have'),
      matchAny('videos?(?! (?:call|chat|game))'),
    ],
    excluded: [HOW_TO_QUESTION, matchAny('youtube|videos? (?:about|on)')],
  },
  {
    name: 'show photos',
    intent: 'show_photos',
    required: [
      matchWhole(
        `(?:(?:show|see|look at|look through|view|open|start|play|display|put on|put up|bring up|pull up)(?: me| us)? )?(?:(?:the|my|our|some|all|family|new|latest|those) )*${PHOTOS}(?: (?:of|from) ${FAMILY_SUBJECT})?`,
      ),
    ],
  },
  {
    name: 'play music by name',
    intent: 'play_music',
    required: [
      matchRequest(
        '(?:play|hear|listen to)(?: me)?(?: some| my| the)?(?! about| your)(?: \\w+)? (?:music|songs|playlists?|soundtracks?)',
        '(?:my|the) (?:\\w+ ){1,2}playlist(?: please)?$',
      ),
    ],
  },
  {
    name: 'play or hear a title',
    intent: 'play_music',
    required: [
      matchRequest(
        '(?:play|hear|listen to|(?:(?:start|begin) )?playing|shuffle|blast|(?:queue|cue|crank) up) \\w+',
        '(?:find|get|look up|search|pull up) .*(?:and play|and put it on|playing$)',
        '(?:do you have|got|is there) (?:any|some).* (?:you can|you could|to) (?:play|put on)$',
        '(?:(?:start|find) (?:\\w+ ){1,4}|(?:give me|have you got|do you have|got) (?:some|any)thing )by (?!now|noon|tomorrow|\\d)\\w+(?: \\w+)?$',
        'put (?!(?:the|my|your|an?|it|that|this|them|me) )(?:\\w+ ){1,4}on$',
        '(?:(?:put|turn|throw) on|(?:fire|turn) up|pull up|stream|spin|bump) some(?:thing)?(?! (?:lights?|heat|air|coffee|tea|water))',
        '(?:put|get|stick|throw|turn) some (?!lights?|heat|coffee|tea|water)(?:\\w+ ){1,3}on$',
        '(?:pump up|pipe in|hook me up with|treat me to) (?:some|the jams)|serenade me',
        'put something on',
        '(?:something|anything) (?:\\w+ )?to (?:dance|listen) to|be my dj',
        '(?:rock out|dance|jam|jam out|sing along) (?:to|with some)',
        'put on (?!the (?:kettle|lights?|heat|heating|oven|fan|coffee|list)|my |an? (?!little|bit))\\w+',
        'i (?:am in the mood to|feel like|fancy|miss|would enjoy|would not mind) (?:hear|listen)\\w*',
      ),
    ],
    excluded: [NOT_MUSIC],
  },
];

/** These follow the other commands, since they accept any verb. */
export const MUSIC_FALLBACK_RULES: readonly IntentRule[] = [
  {
    name: 'music named first, then "play it"',
    intent: 'play_music',
    required: [
      matchAny(MUSIC, PERFORMER),
      matchAny('(?:play|start) (?:it|that|them|this)(?: for me| please| now)*$|put (?:it|that) on'),
    ],
    excluded: [HOW_TO_QUESTION, matchAny('do not (?:play|start|put)')],
  },
  {
    name: 'performer without a verb of playback',
    intent: 'play_music',
    required: [
      matchWhole(
        `(?:(?:give me|get me|get|have|start|bring up|i would like|i am in the mood for|i could go for|i feel like|time for|do you have|got) )?(?:some|any|a little|a bit of)(?: more)? (?:\\w+ )?${PERFORMER}(?: \\w+)?(?: would be \\w+)?`,
      ),
    ],
  },
  {
    name: 'music with a verb of playback',
    intent: 'play_music',
    required: [
      matchAny(MUSIC, GENRE),
      matchAny('play|played|hear|listen|(?:put|turn|switch|throw)(?: \\w+){0,5} on|playlists?'),
    ],
    excluded: NOT_A_PLAYBACK_REQUEST,
  },
  {
    name: 'music as the main topic',
    intent: 'play_music',
    required: [
      matchAny(
        MUSIC,
        `(?:some|little|bit of|start|activate|kick off|hit me with|for|(?:fire|pull|bring) up) (?:(?:my|the) )?(?:\\w+ )?${GENRE}(?: and roll| please| going| on)?$`,
        `(?:want|like|need|get) (?:my|the) (?:\\w+ ){0,2}${GENRE} (?:on|going|playing)$`,
      ),
      matchTopic(MUSIC_WORDS, { maxUnknownWordCount: 4 }),
    ],
    excluded: [
      ...NOT_A_PLAYBACK_REQUEST,
      matchAny('^can (?!i|you|we)|tell me|about (?:the|this)|(?:is|was) (?:so |very )?\\w+$'),
    ],
  },
];
