import { describe, expect, it } from 'vitest';
import type { StandInArticle } from '../../dev/upstream/wikipedia-stand-in.ts';
import { startServerForTest } from '../../test/albums/start-for-test.ts';
import type { AlbumSubject, SongSubject } from './article-choice.ts';
import { findAlbumStory, findSongStories } from './stories.ts';

const FARMING = {
  title: 'Harvest',
  shortDescription: 'Gathering of crops',
  text: 'Harvest is the process of collecting crops. Ada Lark named an album after it.',
};

function createAlbumArticle(title: string, artist = 'Ada Lark', year = 1972): StandInArticle {
  const shortDescription = `${year} studio album by ${artist}`;
  return { title, shortDescription, text: `It is an album by ${artist}.` };
}

async function findAlbumArticle(articles: StandInArticle[], subject: Partial<AlbumSubject> = {}) {
  const { context } = await startServerForTest({ articles });
  const album = { title: 'Harvest', artists: ['Ada Lark'], year: 1972, ...subject };
  return (await findAlbumStory(context.upstream.wikipedia!, album))?.source.articleTitle ?? null;
}

async function findSongText(articles: StandInArticle[], subject: Partial<SongSubject> = {}) {
  const { context } = await startServerForTest({ articles });
  const song = { position: 1, title: 'Rain', artists: ['Ada Lark'], writers: [], ...subject };
  return (await findSongStories(context.upstream.wikipedia!, [song]))[0]?.text ?? null;
}

describe('findAlbumStory', () => {
  it('failure case 20: chooses the album that names the artist over the bare title', async () => {
    const articles = [
      FARMING,
      createAlbumArticle('Harvest (album)', 'Ben Finch'),
      createAlbumArticle('Harvest (Ada Lark album)'),
    ];
    expect(await findAlbumArticle(articles)).toBe('Harvest (Ada Lark album)');
  });

  it('failure case 20: gives no story when only the unrelated subject exists', async () => {
    expect(await findAlbumArticle([FARMING])).toBeNull();
  });

  it.each<[string, Omit<StandInArticle, 'title'>]>([
    ['a disambiguation page', { ...createAlbumArticle(''), isDisambiguation: true }],
    ['the title song', { text: '"Harvest" is a song by Ada Lark from her first album.' }],
    ['a film', { text: 'Harvest is a 1972 film with a soundtrack album by Ada Lark.' }],
    [
      'a tribute',
      { shortDescription: '1972 album by Ben', text: 'Harvest is an album of songs by Ada Lark.' },
    ],
    [
      'an album that she only produced',
      { text: 'Harvest is an album by Ben Finch, produced by Ada Lark.' },
    ],
    ['a tribute without a description', { text: 'Harvest is a tribute album to Ada Lark.' }],
    ['the title track', { text: '"Harvest" is the title track of the album by Ada Lark.' }],
    ['an album by a longer name', createAlbumArticle('', 'Ada Larkin')],
    ['a later album of the same name', createAlbumArticle('', 'Ada Lark', 1999)],
  ])('rejects %s', async (_kind, article) => {
    expect(await findAlbumArticle([{ ...article, title: 'Harvest' }])).toBeNull();
  });

  it('accepts an article without a description by its first sentence', async () => {
    const article = {
      title: 'This Is a Song',
      text: 'This Is a Song is the debut album by B. B. Lark.',
    };
    const subject = { title: 'This Is A Song', artists: ['B.B. Lark'] };
    expect(await findAlbumArticle([article], subject)).toBe('This Is a Song');
  });

  it("does not take the artist's article for a self-titled album", async () => {
    const artist = {
      title: 'Ada Lark',
      text: 'Ada Lark is a singer whose album Ada Lark sold well.',
    };
    expect(await findAlbumArticle([artist], { title: 'Ada Lark' })).toBeNull();
  });

  const selfTitledAlbums = [
    createAlbumArticle('Ada Lark (1971 album)', 'Ada Lark', 1971),
    createAlbumArticle('Ada Lark (Teal Album)'),
  ];

  it('separates self-titled albums by year', async () => {
    expect(await findAlbumArticle(selfTitledAlbums, { title: 'Ada Lark' })).toBe(
      'Ada Lark (Teal Album)',
    );
  });

  it('gives no story when self-titled albums cannot be separated', async () => {
    expect(await findAlbumArticle(selfTitledAlbums, { title: 'Ada Lark', year: null })).toBeNull();
  });

  it("does not take another of the artist's albums from the search", async () => {
    const sequel = {
      ...createAlbumArticle('Gleanings'),
      text: 'It is an album by Ada Lark, after Harvest.',
    };
    expect(await findAlbumArticle([sequel])).toBeNull();
  });

  it('follows a redirect to a romanised title', async () => {
    const article = { ...createAlbumArticle('Shūkaku'), redirects: ['収穫'] };
    expect(await findAlbumArticle([article], { title: '収穫' })).toBe('Shūkaku');
  });

  it('rejects a redirect to another album by the artist', async () => {
    const article = { ...createAlbumArticle('Gleanings'), redirects: ['Harvest'] };
    expect(await findAlbumArticle([article])).toBeNull();
  });

  it('finds a compilation by various artists', async () => {
    const article = createAlbumArticle('Harvest', 'various artists');
    expect(await findAlbumArticle([article], { artists: ['Various'] })).toBe('Harvest');
  });

  it('does not take any soundtrack for a compilation of unknown year', async () => {
    const article = {
      title: 'Harvest (soundtrack)',
      text: 'Harvest is the soundtrack to a 2003 film.',
    };
    expect(await findAlbumArticle([article], { artists: ['Various'], year: null })).toBeNull();
  });
});

describe('findSongStories', () => {
  const originalLead = '"Rain" is a song by Ben Finch, written by Cleo Wren.';
  const original = {
    title: 'Rain (song)',
    shortDescription: '1960 single by Ben Finch',
    text: originalLead,
  };

  it("chooses this artist's song among namesakes", async () => {
    const own = { title: 'Rain (Ada Lark song)', text: '"Rain" is a song by Ada Lark.' };
    expect(await findSongText([original, own])).toBe(own.text);
  });

  it("rejects another artist's song of the same name", async () => {
    expect(await findSongText([original])).toBeNull();
  });

  it('rejects a redirect to the album', async () => {
    expect(
      await findSongText([{ ...createAlbumArticle('Harvest'), redirects: ['Rain'] }]),
    ).toBeNull();
  });

  it('accepts the original of a cover by its writer', async () => {
    expect(await findSongText([original], { writers: ['Cleo Wren'] })).toBe(originalLead);
  });

  it("adds this performer's section to the original's lead", async () => {
    const text = `${originalLead}\n== Release ==\nIn 1960.\n== Ada Lark version ==\nSlower.`;
    expect(await findSongText([{ ...original, text }])).toBe(
      `${originalLead}\n\n## Ada Lark version\n\nSlower.`,
    );
  });

  it('does not read a common word as a one-word artist', async () => {
    const text = `${originalLead}\nIt was recorded in a low key.`;
    expect(await findSongText([{ ...original, text }], { artists: ['Low'] })).toBeNull();
  });

  it('uses only the section that a redirect points at', async () => {
    const text =
      '"Storm" is a single by Ben Finch.\n== Rain ==\nAda Lark sang the answer.\n== Legacy ==\nMore.';
    const article = { title: 'Storm', text, redirects: ['Rain#Rain'] };
    expect(await findSongText([article])).toBe('## Rain\n\nAda Lark sang the answer.');
  });

  it('rejects a redirect from a B-side to the A-side', async () => {
    const article = { title: 'Sun', text: '"Sun" is a single by Ada Lark.', redirects: ['Rain'] };
    expect(await findSongText([article])).toBeNull();
  });
});
