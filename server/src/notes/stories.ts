import { isVariousArtists } from '../albums/names.ts';
import type { WikipediaClient, WikipediaPage } from '../upstream/wikipedia-client.ts';
import {
  chooseAlbumPage,
  hasTitle,
  isByArtist,
  listAlbumTitles,
  listSongPages,
  listSongTitles,
  mentionsName,
  type AlbumSubject,
  type SongSubject,
} from './article-choice.ts';
import type { SongStory, StorySource } from './schemas.ts';
import { getSectionTree, parseSections, renderStory, type Section } from './story-markdown.ts';

const MAX_ALBUM_STORY_LENGTH = 9000;
const MAX_SONG_STORY_LENGTH = 2000;
const OTHER_VERSION_HEADING_PATTERN = /\b(?:versions?|covers?|recordings|renditions?)$/i;
const COVER_PATTERN = /\b(?:cover\w*|record\w*|versions?|renditions?|perform\w*)\b/i;

export interface Story {
  text: string;
  source: StorySource;
}

function createStory(page: WikipediaPage, sections: Section[], maxLength: number): Story | null {
  const text = renderStory(sections, maxLength);
  if (text === '') return null;
  const source = {
    articleTitle: page.title,
    url: `https://en.wikipedia.org/wiki/${encodeURIComponent(page.title.replaceAll(' ', '_'))}`,
    license: 'CC BY-SA 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
  };
  return { text, source };
}

async function loadSections(wikipedia: WikipediaClient, page: WikipediaPage): Promise<Section[]> {
  return parseSections((await wikipedia.getArticleText(page.title)) || page.lead);
}

async function searchAlbumPages(
  wikipedia: WikipediaClient,
  { title, artists: [artist = ''] }: AlbumSubject,
): Promise<WikipediaPage[]> {
  const phrases = [title, ...(isVariousArtists(artist) ? [] : [artist])];
  const quotedPhrases = phrases.map((phrase) => `"${phrase.replace(/["\\]/g, ' ').slice(0, 120)}"`);
  const pages = await wikipedia.searchPages(
    `${quotedPhrases.join(' ')} hastemplate:"Infobox album"`,
  );
  return pages.filter((page) => hasTitle(page, title));
}

export async function findAlbumStory(
  wikipedia: WikipediaClient,
  album: AlbumSubject,
): Promise<Story | null> {
  const titledPages = await wikipedia.getPages(listAlbumTitles(album));
  const page =
    chooseAlbumPage([...titledPages.values()], album) ??
    chooseAlbumPage(await searchAlbumPages(wikipedia, album), album);
  return page && createStory(page, await loadSections(wikipedia, page), MAX_ALBUM_STORY_LENGTH);
}

function getText(sections: Section[]): string {
  return sections.flatMap((section) => [section.heading, ...section.paragraphs]).join('\n');
}

/** A one-word name such as "Yes" or "Low" is also a common word, so its case must match. */
function mentionsExactName(text: string, names: string[]): boolean {
  return names.some(
    (name) => mentionsName(text, [name]) && (name.includes(' ') || text.includes(name)),
  );
}

/** Returns the part of a song article that is about this performance, or nothing. */
function selectSongSections(
  page: WikipediaPage,
  sections: Section[],
  song: SongSubject,
): Section[] {
  const ownSectionIndex = sections.findIndex(({ heading }) =>
    page.fragment ? heading === page.fragment : mentionsExactName(heading, song.artists),
  );
  const ownSections = ownSectionIndex < 0 ? [] : getSectionTree(sections, ownSectionIndex);
  if (page.fragment) return mentionsName(getText(ownSections), song.artists) ? ownSections : [];

  const lead = sections.slice(0, 1);
  if (isByArtist(page, song.artists)) {
    const endIndex = sections.findIndex(({ heading }) =>
      OTHER_VERSION_HEADING_PATTERN.test(heading),
    );
    return endIndex < 0 || endIndex === ownSectionIndex ? sections : sections.slice(0, endIndex);
  }
  if (ownSections.length > 0) return [...lead, ...ownSections];
  const isCover =
    mentionsName(getText(lead), song.writers) ||
    sections
      .flatMap((section) => section.paragraphs.flatMap((paragraph) => paragraph.split('. ')))
      .some(
        (sentence) => COVER_PATTERN.test(sentence) && mentionsExactName(sentence, song.artists),
      );
  return isCover ? lead : [];
}

export async function findSongStories(
  wikipedia: WikipediaClient,
  songs: SongSubject[],
): Promise<SongStory[]> {
  const pagesByTitle = await wikipedia.getPages(songs.flatMap(listSongTitles));
  const stories: SongStory[] = [];
  for (const song of songs) {
    const titledPages = listSongTitles(song).flatMap((title) => pagesByTitle.get(title) ?? []);
    for (const page of listSongPages(titledPages, song)) {
      const sections = selectSongSections(page, await loadSections(wikipedia, page), song);
      const story = createStory(page, sections, MAX_SONG_STORY_LENGTH);
      if (!story) continue;
      stories.push({ position: song.position, ...story });
      break;
    }
  }
  return stories;
}
