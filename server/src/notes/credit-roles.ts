import type { Credit, CreditGroup } from './schemas.ts';

// Discogs lists hundreds of instruments but few other roles, so an unlisted role is a performer's.
const GROUP_PATTERNS: [CreditGroup, RegExp][] = [
  [
    'other',
    /\b(?:art|artwork|design|designer(?<!sound designer)|photo\w*|illustrat\w*|paint\w*|draw\w*|cover|sleeve|layout|typograph\w*|graphics?|logo|lettering|calligraphy|notes|booklet|manage\w*|coordinat\w*|a&r|a and r|legal|booking|promotion|marketing|public relations|advisor|consultant|contractor|copyist|research|translated|concept|creative|crew|equipment|make-up|hair|stylist|model|film|video|camera|cinematograph\w*|animation|lighting|choreograph\w*|supervis\w*|compiled|curated|commissioned|administrator|presenter|interview\w*|editor|lithography|assemblage|artist|grooming|costume|merchandising|accounting|librarian|coach|builder|luthier|tuner|script|screenwriter|proofread\w*|collected|thanks|other)\b/i,
  ],
  ['producer', /produc|\brealization\b/i],
  [
    'writer',
    /\b(?:written|writer|songwriter|composed|composer|music by|lyrics|lyricist|words|text|libretto|author|adapted|arranged|arranger|orchestrated|score|transcription)\b/i,
  ],
  [
    'engineer',
    /\b(?:engineer\w*|recorded|recording|mixed|remix|dj mix|(?:re)?mastered|mastering|lacquer|cut by|plated|edited|transferred|restoration|technician|tape op|tracking|overdubbed|sequenced|sound designer|authoring|direct metal)\b/i,
  ],
];
const NON_INSTRUMENT_PATTERN =
  /\b(?:featuring|guest|band|ensemble|orchestra|conductor|leader|concertmaster|chorus master|directed|director|performer|musician|soloist|accompanied|actor|programmed|narrator|read by|hosted|commentator|dancer|assistance)\b/i;

/** Splits on commas outside brackets: "Arranged By, Conductor [Strings, Horns]" is two roles. */
function splitRoles(text: string): string[] {
  const roles: string[] = [];
  let role = '';
  let bracketDepth = 0;
  for (const character of text) {
    if (character === '[') bracketDepth += 1;
    if (character === ']') bracketDepth = Math.max(0, bracketDepth - 1);
    if (character === ',' && bracketDepth === 0) {
      roles.push(role);
      role = '';
    } else {
      role += character;
    }
  }
  return [...roles, role].map((item) => item.trim()).filter(Boolean);
}

type Role = Pick<Credit, 'group' | 'role' | 'instrument'>;

function parseRole(text: string): Role {
  const baseRole = text.split('[')[0]?.trim() ?? '';
  const role = text.replaceAll('[', '(').replaceAll(']', ')');
  if (baseRole === '') return { group: 'other', role, instrument: null };
  const group = GROUP_PATTERNS.find(([, pattern]) => pattern.test(baseRole))?.[0] ?? 'performer';
  const isInstrument = group === 'performer' && !NON_INSTRUMENT_PATTERN.test(baseRole);
  return { group, role, instrument: isInstrument ? baseRole : null };
}

/** Parses a Discogs `role` field. A credit without a role is kept as "Other". */
export function parseRoles(text: string): Role[] {
  const roles = splitRoles(text);
  return (roles.length > 0 ? roles : ['Other']).map(parseRole);
}
