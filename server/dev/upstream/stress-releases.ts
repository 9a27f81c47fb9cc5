// Invented releases that strain the screens. They have no audio; search for "stress" to list them.
import sharp from 'sharp';
import {
  createCredit,
  createHeading,
  createTrack,
  formatDuration,
  VINYL_LP,
  type RawArtist,
  type RawTrack,
  type StandInRelease,
} from './discogs-data.ts';

const GIVEN_NAMES =
  'Alma Bastien Chiara Dmitri Esther Folake Gustavo Hyun-woo Imogen Joaquín Katarzyna'.split(' ');
const FAMILY_NAMES =
  'Abernathy Bellweather Castellanos Drăgulescu Eze Featherstonehaugh Guðmundsdóttir Haddad Iwasaki Jovanović Kowalczyk Lindqvist Montgomery-Oyelaran'.split(
    ' ',
  );
const ROLES =
  'Violin|Viola|Cello|Trumpet [Piccolo]|French Horn|Backing Vocals|Synthesizer [Bass, Additional Overdubs]|Timpani|Written-By|Arranged By [Strings]|Engineer [Assistant]|Mixed By|Producer|Photography By [Inner Sleeve]|Harp'.split(
    '|',
  );
const RANGES = ['', 'A1', 'A1, A3 to B2', 'B', 'A2, A4, B3', 'B4', ''];

function createCoverRenderer(colors: [string, string, string]): () => Promise<Buffer> {
  const [ground, disc, band] = colors;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
    <rect width="600" height="600" fill="${ground}"/>
    <circle cx="380" cy="240" r="170" fill="${disc}"/>
    <path d="M0 420 300 310 600 460V600H0Z" fill="${band}"/>
  </svg>`;
  return () => sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Takes each side's titles, separated by "|". */
function createSides(sides: string[], isTimed = true): RawTrack[] {
  return sides.flatMap((titles, sideIndex) =>
    titles.split('|').map((title, index) => {
      const durationMs = (150 + ((title.length * 37 + index * 53) % 210)) * 1000;
      const position = `${'ABCDEF'[sideIndex]}${index + 1}`;
      return createTrack(position, title, isTimed ? formatDuration(durationMs) : '');
    }),
  );
}

function createManyCredits(count: number): RawArtist[] {
  return Array.from({ length: count }, (_, index) =>
    createCredit(
      `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
      ROLES[index % ROLES.length] ?? '',
      RANGES[index % RANGES.length],
    ),
  );
}

export function createStressReleases(): StandInRelease[] {
  const releases: Omit<StandInRelease, 'id'>[] = [
    {
      title: 'Everybody in the Building',
      artists: [{ name: 'The Corinth Street Orchestra' }],
      year: 1979,
      country: 'US',
      labels: [{ name: 'Stoop Records', catno: 'MMP 9115' }],
      formats: [VINYL_LP],
      tracklist: createSides([
        'Doors at Seven|Freight Elevator|Mezzanine|Fire Drill',
        'Roof Garden|The Super|Lights Left On|Last One Out',
      ]),
      extraartists: createManyCredits(115),
      renderCover: createCoverRenderer(['#f2e3c6', '#d1342f', '#1d2b53']),
    },
    {
      title: 'The Glacier Concerts',
      artists: [{ name: 'Moraine (3)' }],
      year: 2004,
      country: 'Iceland',
      labels: [{ name: 'Ísbrjótur', catno: 'ISB 300' }],
      formats: [{ ...VINYL_LP, qty: '3', text: 'Clear' }],
      tracklist: [
        createHeading('First Night'),
        ...createSides([
          'Firn|Névé|Bergschrund|Serac',
          'Ablation Zone',
          'Erratic|Till|Esker|Drumlin|Kame|Tarn|Col|Arête|Horn',
          'Calving Front|Growler',
          'Blue Ice|Moulin|Outwash',
          'Terminus|Thaw (Encore)',
        ]),
      ],
      extraartists: createManyCredits(9),
      renderCover: createCoverRenderer(['#e8f4f8', '#ffffff', '#5aa9c9']),
    },
    {
      title: '真夜中の水族館',
      artists: [{ name: 'Kasumi Tachibana', anv: '橘かすみ' }],
      year: 1982,
      country: 'Japan',
      labels: [{ name: 'Kirin-sō', catno: 'KR-8204' }],
      formats: [VINYL_LP],
      tracklist: createSides([
        'くらげのワルツ|雨あがりの高速道路で、もう一度だけ会いましょう|ネオン・テトラ|午前二時',
        'ガラス越しの夏|深海エレベーター|さよならは泡のように',
      ]),
      extraartists: [
        { ...createCredit('Kasumi Tachibana', 'Vocals, Lyrics By'), anv: '橘かすみ' },
        createCredit('森下航', 'Synthesizer, Music By, Producer'),
        createCredit('早瀬ミノル', 'Bass', 'A1-A3, B2'),
        createCredit('小野寺慧', 'Engineer'),
      ],
      notes: '帯・歌詞カード付き。',
      renderCover: createCoverRenderer(['#0b1e4a', '#ff7eb6', '#13a8a8']),
    },
    {
      title: 'No Clocks in This House',
      artists: [{ name: 'Tardy Slips, The' }],
      year: 0,
      labels: [{ name: 'Not On Label', catno: 'none' }],
      formats: [VINYL_LP],
      tracklist: createSides(
        ['Whenever|Soonish|Give or Take|In a Bit', 'Half Past|Eventually|Late Again'],
        false,
      ),
      extraartists: createManyCredits(4),
      renderCover: createCoverRenderer(['#111111', '#161616', '#0c0c0c']),
    },
    {
      title: 'White Label',
      artists: [{ name: 'Unknown Artist' }],
      year: 1996,
      labels: [{ name: 'Not On Label', catno: 'WL 001' }],
      formats: [{ name: 'Vinyl', qty: '1', descriptions: ['12"', '45 RPM', 'White Label'] }],
      tracklist: [createTrack('A', 'Untitled', '7:12'), createTrack('AA', 'Untitled', '6:48')],
    },
    {
      title: 'Postcards from the End of the Pier: Seaside Organists and Dance Bands, 1958–1971',
      artists: [{ name: 'Various' }],
      year: 2011,
      country: 'UK & Europe',
      labels: [{ name: 'The Society for the Preservation of Light Music', catno: 'SPLM LP 0042' }],
      formats: [{ ...VINYL_LP, descriptions: ['LP', 'Compilation', 'Limited Edition', 'Mono'] }],
      tracklist: createSides([
        'Medley: Deckchair Polka / Tide Tables / Who Left the Band Out in the Rain?|Candyfloss|Penny Falls',
        'Out of Season|The Last Waltz Before the Illuminations Are Switched Off for the Winter',
      ]).map((track, index) => ({
        ...track,
        artists: [
          { name: `${GIVEN_NAMES[index]} ${FAMILY_NAMES[index + 4]} and the Pavilion Players` },
        ],
      })),
      extraartists: [createCredit('Edwin Marchbanks', 'Compiled By, Liner Notes')],
      renderCover: createCoverRenderer(['#ffd23f', '#ee4266', '#3bceac']),
    },
  ];
  return releases.map((release, index) => ({
    ...release,
    id: 2_000_002_001 + index,
    keywords: 'stress',
  }));
}
