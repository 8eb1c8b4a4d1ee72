export const MUSIC =
  '(?:music|songs?|tunes?|playlists?|albums?|radio|spotify|pandora|the wireless|hymns?|carols|lullaby|melody|soundtrack)';

/** These have other meanings, so they count only after a word of request. */
export const GENRE = `(?:${[
  'tracks?|hits|beats|jams|records?|mix|station|favou?rites|oldies|standards|ballads',
  'jazz|blues|gospel|classical|rock|opera|swing|motown|country|rap|hip hop|pop|reggae|soul|disco',
  'folk|metal|bluegrass|big band|doo wop|ragtime|polka|funk|punk|techno|edm|indie|grunge|r (?:and |n )?b',
].join('|')})`;

/** Only a request without a verb of playback ("how about some Elvis") needs a known name. */
export const PERFORMER = `(?:${[
  'mozart|beethoven|bach|chopin|vivaldi|tchaikovsky|gershwin|pavarotti|bocelli',
  'sinatra|crosby|dean martin|nat king cole|tony bennett|perry como|doris day|glenn miller',
  'ella fitzgerald|louis armstrong|billie holiday|duke ellington|miles davis|coltrane|streisand',
  'elvis|buddy holly|chuck berry|orbison|beatles|rolling stones|beach boys|dylan|carpenters',
  'johnny cash|patsy cline|dolly parton|willie nelson|hank williams|john denver|garth brooks',
  'aretha|ray charles|stevie wonder|marvin gaye|supremes|temptations|whitney houston|bob marley',
  'abba|bee gees|elton john|billy joel|neil diamond|fleetwood mac|eagles|queen|bowie|prince',
  'zeppelin|pink floyd|hendrix|springsteen|bon jovi|ac dc|metallica|nirvana|radiohead|coldplay',
  'michael jackson|madonna|celine dion|adele|beyonce|rihanna|lady gaga|taylor swift|ed sheeran',
  'bruno mars|ariana grande|eminem|drake|kanye',
].join('|')})`;
