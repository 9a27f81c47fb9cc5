// Invented credits and pressings of the fixture albums.
import { FIXTURE_ALBUMS, type FixtureAlbum } from '../fixtures/albums.ts';
import { renderCover } from '../fixtures/covers.ts';
import {
  createCredit,
  createTrack,
  formatDuration,
  VINYL_LP,
  type RawRelease,
  type RawTrack,
  type StandInRelease,
} from './discogs-data.ts';

type ReleaseDetails = Pick<RawRelease, 'country' | 'notes' | 'extraartists' | 'companies'>;

const DETAILS_BY_SLUG: Record<string, ReleaseDetails> = {
  'marmalade-hours': {
    country: 'France',
    notes:
      'Recorded over three nights in February 1974 at [l=Studio Belvédère], Lyon.\n\nFirst pressing: laminated gatefold sleeve, orange [b]Sundial[/b] labels with the rim text in white.',
    extraartists: [
      createCredit('Odile Varga', 'Electric Piano [Rhodes], Piano, Arranged By'),
      createCredit('Tobias Achebe', 'Tenor Saxophone', 'A1, A3 to B3'),
      createCredit('Tobias Achebe', 'Flute', 'A2'),
      createCredit('Marisol Quaye', 'Double Bass'),
      createCredit('Emil Rostand (2)', 'Drums, Percussion'),
      createCredit('June Halloran', 'Guitar [Archtop]'),
      createCredit('Casimir Boateng', 'Flugelhorn', 'A2, B3'),
      createCredit('Lucienne Marsh', 'Vocals [Wordless]', 'B1'),
      createCredit('Odile Varga', 'Written-By', 'A1, A2, B1 to B3'),
      createCredit('Tobias Achebe', 'Written-By', 'A3'),
      createCredit('Henri Dallaire', 'Producer'),
      createCredit('Sabine Thorel', 'Recorded By, Mixed By'),
      createCredit('Pascal Imbert', 'Engineer [Assistant]'),
      createCredit('Gaspard Nye', 'Lacquer Cut By'),
      createCredit('Atelier Coing', 'Design [Sleeve]'),
      createCredit('Ruth Pellerin', 'Liner Notes'),
    ],
    companies: [
      { entity_type_name: 'Recorded At', name: 'Studio Belvédère' },
      { entity_type_name: 'Pressed By', name: 'Presses du Rhône' },
    ],
  },
  'night-ferry-atlas': {
    country: 'Norway',
    notes:
      'Engine and deck sounds were taped on the overnight crossing in November 1982.\n\nIssued with a fold-out sea chart. Early copies are hand-numbered on the back.',
    extraartists: [
      createCredit('Ingrid Solvang', 'Synthesizer [Polyphonic], Tape [Loops], Composed By'),
      createCredit('Pål Eikeland', 'Synthesizer [Modular], Drum Machine'),
      createCredit('Pål Eikeland', 'Composed By', 'A2, B1'),
      createCredit('Runa Tveit', 'Cello', 'A1, B2, B3'),
      createCredit('Anders Mørk', 'Fretless Bass', 'A2 to B1'),
      createCredit('Signe Aalto', 'Voice [Radio]', 'B1'),
      createCredit('Halden Signal', 'Producer'),
      createCredit('Torvald Brekke', 'Engineer, Co-producer'),
      createCredit('Liv Haugland', 'Mastered By'),
      createCredit('Kari Nesheim', 'Artwork'),
    ],
    companies: [{ entity_type_name: 'Recorded At', name: 'The Net Loft' }],
  },
  'field-notes-from-fernhollow': {
    country: 'UK',
    notes: 'Recorded to four-track in a kitchen. Edition of 500, with a letterpress insert.',
    extraartists: [
      createCredit('Wren Okafor', 'Acoustic Guitar, Vocals, Written-By, Producer'),
      createCredit('Bryony Tull', 'Fiddle', 'A2, B2'),
      createCredit('Idris Penhale', 'Harmonium', 'B1'),
      createCredit('Idris Penhale', 'Recorded By'),
      createCredit('Nell Ashdown', 'Mastered By'),
      createCredit('Moss & Thimble', 'Illustration'),
    ],
  },
};

function listRunouts(catalogNo: string, cut: string): NonNullable<RawRelease['identifiers']> {
  return ['A', 'B'].map((side) => ({
    type: 'Matrix / Runout',
    value: `${catalogNo} ${side}-${cut}`,
    description: `Side ${side} runout, etched`,
  }));
}

function renumberTracks(tracks: RawTrack[], getPosition: (index: number) => string): RawTrack[] {
  return tracks.map((track, index) => ({ ...track, position: getPosition(index) }));
}

function createOriginal(album: FixtureAlbum): StandInRelease {
  return {
    id: album.discogsReleaseId,
    master_id: album.discogsMasterId,
    title: album.title,
    artists: [{ name: album.artist }],
    year: album.year,
    labels: [{ name: album.label, catno: album.catalogNo }],
    formats: [VINYL_LP],
    tracklist: album.tracks.map((track) =>
      createTrack(track.positionLabel, track.title, formatDuration(track.durationMs)),
    ),
    identifiers: listRunouts(album.catalogNo, '1'),
    renderCover: () => renderCover(album),
    ...DETAILS_BY_SLUG[album.slug],
  };
}

/** The original, an untimed import, a CD, and a 45 RPM reissue with two tracks a side. */
function createPressings(album: FixtureAlbum, albumIndex: number): StandInRelease[] {
  const original = createOriginal(album);
  const firstId = 2_000_001_001 + 10 * albumIndex;
  const discCount = Math.ceil(original.tracklist.length / 4);
  // The original's track ranges do not apply to renumbered editions.
  const albumWideCredits = original.extraartists?.filter((credit) => !credit.tracks);
  const japaneseCatalogNo = `KR-${7301 + albumIndex}`;
  return [
    original,
    {
      ...original,
      id: firstId,
      year: album.year + 1,
      country: 'Japan',
      labels: [{ name: 'Kirin-sō', catno: japaneseCatalogNo }],
      tracklist: original.tracklist.map((track) => ({ ...track, duration: '' })),
      identifiers: listRunouts(japaneseCatalogNo, '111'),
      notes: 'Issued with an obi and a four-page insert.',
    },
    {
      ...original,
      id: firstId + 1,
      year: Math.max(album.year + 1, 1994),
      country: 'Europe',
      labels: [{ name: album.label, catno: `${album.catalogNo} CD` }],
      formats: [{ name: 'CD', qty: '1', descriptions: ['Album', 'Reissue'] }],
      tracklist: renumberTracks(original.tracklist, (index) => String(index + 1)),
      extraartists: albumWideCredits,
      identifiers: [{ type: 'Barcode', value: `2 000000 01${albumIndex}014` }],
      notes: undefined,
    },
    {
      ...original,
      id: firstId + 2,
      year: 2023,
      country: 'US',
      labels: [{ name: 'Second Groove', catno: `SG-45-${albumIndex + 1}` }],
      formats: [
        {
          name: 'Vinyl',
          qty: String(discCount),
          descriptions: ['LP', '45 RPM', 'Reissue'],
          text: '180g',
        },
      ],
      tracklist: renumberTracks(
        original.tracklist,
        (index) => `${'ABCD'[Math.floor(index / 2)]}${(index % 2) + 1}`,
      ),
      extraartists: [...(albumWideCredits ?? []), createCredit('Dana Whitlock', 'Remastered By')],
      identifiers: [
        { type: 'Barcode', value: `2 000000 02${albumIndex}013` },
        ...listRunouts(`SG-45-${albumIndex + 1}`, 'DW'),
      ],
      notes: 'Cut from the original tapes.',
    },
  ];
}

export function createFixtureReleases(): StandInRelease[] {
  return FIXTURE_ALBUMS.flatMap(createPressings);
}
