import type { IntentRule } from '../intents';
import { HOW_TO_QUESTION, matchAny, matchRequest, matchWhole } from '../patterns';

const MUSIC =
  '(?:music|songs?|tunes?|playlists?|albums?|tracks?|hits|beats|jams|radio|hymns?|oldies|jazz|blues|gospel|classical|rock|melody)';
const PHOTOS = '(?:photos?|pictures?|photographs?|pics|slide ?show|photo album)';
const NOT_MUSIC = matchAny(
  'games?|chess|checkers|cards|poker|bingo|solitaire|tic tac toe|with (?:me|you)|videos?|movies?|films?|episodes?|trailer|tv|netflix|youtube',
  'podcasts?|audio ?books?|books?|news|voice ?mails?|messages?|recording|story|stories|poem|fact',
  'hear (?:more |all )?(?:about|from|what|how|why|if|your?|me|that|it)',
  '(?:listen|listening) to (?:me|you|my (?:problems?|voice|side))',
  '(?:the |a round of )?(?:piano|guitar|golf|tennis|lottery)$',
);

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
    name: 'music by name',
    intent: 'play_music',
    required: [
      matchAny(MUSIC),
      matchAny(
        matchRequest(
          'play(?:ing)?|put|turn|start|shuffle|resume|drop|spin|blast|crank|queue|cue|throw on|switch (?:on|to)|pull up|bring up|fire up|load|open|stream|begin|sing|(?:find|get|search for|look up|give)(?: me)? (?:the|that|a) song|(?:give me|hit me with|have|get|find(?: me)?) some',
        ).source,
        'hear|listen|listening|(?:to|and) (?:play|put on)|play (?:it|that|some|me)|played$|mood for|feel like|how about',
        `do you have (?:any |some |the )?${MUSIC}`,
        `i (?:want|need|would like|could use) (?:some|my|a little) (?:\\w+ ){0,2}${MUSIC}`,
        '(?:music|songs?) (?:by|please)',
        '^(?:some )?music(?: on)?$',
      ),
    ],
    excluded: [
      HOW_TO_QUESTION,
      matchAny(
        'videos?|podcasts?|volume|louder|quieter|(?:turn|put) (?:\\w+ ){0,2}(?:up|down)',
        'do you (?:like|listen|enjoy)',
        'used to',
      ),
      matchRequest('what|who|when|where|why|how(?! about)|which|i (?:like|love|enjoy)'),
    ],
  },
  {
    name: 'playlist',
    intent: 'play_music',
    required: [matchAny('playlists?')],
    excluded: [
      HOW_TO_QUESTION,
      matchAny('add|delete|remove|create|make|share|rename|what|which|how many'),
    ],
  },
  {
    name: 'play or hear a title',
    intent: 'play_music',
    required: [
      matchRequest(
        '(?:play|hear|listen to|(?:(?:start|begin|mind) )?playing|queue up) \\w+',
        '(?:find|get) .+ (?:and play it|playing)$',
        '(?:start|find) (?:\\w+ ){1,4}by (?!the|now|noon|tomorrow|\\d)\\w+(?: \\w+)?$',
        '(?:put|turn|throw) on some(?:thing)?(?! (?:lights?|heat|air|coffee|tea|water))',
        '(?:rock out|dance|jam) to',
        'put on (?!the (?:kettle|lights?|heat|oven|fan|coffee|list)|my |an? )\\w+',
        'i (?:am in the mood to|feel like) (?:hear|listen)\\w*',
      ),
    ],
    excluded: [NOT_MUSIC],
  },
];
