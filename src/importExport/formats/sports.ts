/** `foot` is a run, a walk or a hike. `treadmill` is one whose positions, if any, are not real. */
export type Sport = 'foot' | 'treadmill' | OtherSport | 'unknown';

const OTHER_SPORTS = ['ride', 'swim', 'otherSport'] as const;
type OtherSport = (typeof OTHER_SPORTS)[number];

/**
 * How the words of a label can start, in English and then in Strava's other languages. The first
 * match wins, so that `Ski de randonnée` is no hike and `Running workout` is a run.
 */
const WORD_STARTS: readonly (readonly [Sport, string])[] = [
  [
    'otherSport',
    `ski skat snowboard rowing paddl kayak canoe sail surf kitesurf windsurf driv motor fly horse
     wheelchair langlauf eislauf inline ruder kajak kanu segel patin pattin aviron esqu remo sci
     schaats roei narciar лыж`,
  ],
  [
    'ride',
    `cycl bicycl handcycl bik ebik mountainbik ride riding mtb velo gravel rad fahrrad rennrad
     schotter vélo vtt bici cicl pedal fiets wielren cyk syk pyöräil rower kolar вело заезд ライド
     サイクリング 骑行 騎乘 騎行 라이딩`,
  ],
  ['swim', 'swim schwimm nata nuot zwem pływ плав заплыв スイム 水泳 游泳 수영'],
  [
    'foot',
    `run trail treadmill jog walk hik trek mountaineer snowshoe lauf wander gehen spazier course
     marche randonn carrera corr cors camin cammin sender escursion trilha hardlo wandel bieg
     бег забег ходьба ラン ウォー ハイキング 跑 步行 健行 달리기`,
  ],
  [
    'otherSport',
    `workout weight strength crossfit yoga pilates elliptical stair climb golf tennis padel squash
     badminton pickleball soccer football basketball volleyball hockey danc`,
  ],
];
/** Chinese, Japanese and Korean, from U+3040 on, need no space before a word. */
const WORD_BOUNDARY = '(^| |(?=[\\u3040-\\ud7af]))';
const SPORT_PATTERNS = WORD_STARTS.map(
  ([sport, words]) =>
    [sport, new RegExp(`${WORD_BOUNDARY}(${words.split(/\s+/).join('|')})`)] as const,
);
const INDOOR_PATTERN = /treadmill|laufband|indoor|[vw]irtu|виртуал|バーチャル|虚拟|虛擬/;

/** Older Strava exports have a number as the track's type. */
const STRAVA_SPORTS = new Map<string, Sport>([
  ['1', 'ride'],
  ['4', 'foot'],
  ['9', 'foot'],
  ['10', 'foot'],
  ['16', 'swim'],
  ['17', 'ride'],
  ['18', 'ride'],
  // Kinds of skiing and skating.
  ...['2', '3', '5', '6', '7', '8'].map((type) => [type, 'otherSport'] as const),
]);

/** Every app has its own labels, such as `trail_running`, `EBikeRide` or `Course à pied`. */
export function classifySport(label: string): Sport {
  const words = label
    .replace(/[A-Z][a-z]/g, ' $&')
    .replace(/[\s_(/-]/g, ' ')
    .toLowerCase();
  const sport = SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
  return sport === 'foot' && INDOOR_PATTERN.test(words) ? 'treadmill' : sport;
}

export function classifyStravaSport(label: string): Sport {
  return STRAVA_SPORTS.get(label) ?? classifySport(label);
}

/** For a format with a fixed list of English labels, in which only genericLabels say nothing. */
export function classifyListedSport(label: string, genericLabels: readonly string[]): Sport {
  if (genericLabels.includes(label)) return 'unknown';
  const sport = classifySport(label);
  return sport === 'unknown' ? 'otherSport' : sport;
}

export function isOtherSport(sport: Sport): sport is OtherSport {
  return OTHER_SPORTS.some((otherSport) => otherSport === sport);
}

export function isOnFoot(sport: Sport): boolean {
  return sport === 'foot' || sport === 'treadmill';
}
