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

const MUSIC =
  '(?:music|songs?|tunes?|playlists?|albums?|radio|the wireless|hymns?|carols|lullaby|melody|soundtrack)';
/** These have other meanings, so they count only after a word of request. */
const GENRE =
  '(?:tracks?|hits|beats|jams|records?|mix|favou?rites|oldies|jazz|blues|gospel|classical|rock|opera|swing|motown|country|rap|hip hop|pop|reggae|soul|disco|folk|metal)';
export const MUSIC_WORDS = toWordSet(`
  music song songs tune tunes playlist playlists radio play playing played listen listening put turn
  switch start begin resume shuffle queue cue stream blast crank spin throw stick fire load open drop
  hit sing fancy feel mood time nice good favorite favourite called named titled
`);
const PHOTOS = '(?:photos?|pictures?|photographs?|pics|slide ?show|photo album)';
const NOT_MUSIC = matchAny(
  'games?|chess|checkers|cards|poker|bingo|solitaire|tic tac toe|with (?:me|you)|videos?|movies?|films?|episodes?|trailer|tv|netflix|youtube',
  'podcasts?|audio ?books?|books?|news|headlines|scores?|opinion|voice ?mails?|messages?|recording|story|stories|poem|fact',
  'hear (?:more |all )?(?:about|from|what|how|why|if|your?|me|that|it)',
  '(?:listen|listening) to (?:me|you|my (?:problems?|voice|side))',
  '(?:the|today|tomorrow|current|local) (?:weather|forecast|time|date|temperature)',
  '(?:the |a round of )?(?:piano|guitar|golf|tennis|lottery)$',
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
        `(?:(?:show|see|look at|look through|view|open|start|play|display|put on|put up|bring up|pull up)(?: me| us)? )?(?:(?:the|my|our|some|all|family|new|latest|those) )*${PHOTOS}(?: (?:of|from) (?:(?:my|the|our) \\w+|\\w+))?`,
      ),
    ],
  },
  {
    name: 'play or hear a title',
    intent: 'play_music',
    required: [
      matchRequest(
        '(?:play|hear|listen to|(?:(?:start|begin) )?playing|shuffle|blast|(?:queue|cue|crank) up) \\w+',
        '(?:find|get|look up|search|pull up) .*(?:and play|playing$)',
        '(?:start|find) (?:\\w+ ){1,4}by (?!now|noon|tomorrow|\\d)\\w+(?: \\w+)?$',
        '(?:(?:put|turn|throw) on|fire up|pull up|stream|spin|bump) some(?:thing)?(?! (?:lights?|heat|air|coffee|tea|water))',
        '(?:put|get|stick|throw|turn) some (?!lights?|heat|coffee|tea|water)(?:\\w+ ){1,3}on$',
        '(?:rock out|dance|jam|jam out|sing along) to',
        'put on (?!the (?:kettle|lights?|heat|heating|oven|fan|coffee|list)|my |an? (?!little|bit))\\w+',
        'i (?:am in the mood to|feel like|fancy) (?:hear|listen)\\w*',
      ),
    ],
    excluded: [NOT_MUSIC],
  },
];

/** These follow the other commands, since they accept any verb. */
export const MUSIC_FALLBACK_RULES: readonly IntentRule[] = [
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
        `(?:some|little|bit of|start|for) (?:\\w+ )?${GENRE}(?: and roll| please| going| on)?$`,
      ),
      matchTopic(MUSIC_WORDS, { maxUnknownWordCount: 4 }),
    ],
    excluded: [
      ...NOT_A_PLAYBACK_REQUEST,
      matchAny('tell me|about (?:the|this)|(?:is|was) (?:so |very )?\\w+$'),
    ],
  },
];
