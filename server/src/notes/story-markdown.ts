export interface Section {
  /** Empty for the lead. */
  heading: string;
  /** 1 for the lead, 2 for `== Heading ==`, and so on. */
  level: number;
  paragraphs: string[];
}

/** Tables and lists, which a plain-text extract empties or garbles. */
const REFERENCE_HEADING_PATTERN =
  /^(?:track ?list\w*|formats?\b.*|personnel|credits\b.*|musicians|(?:weekly |year-end )?charts?\b.*|certifications?\b.*|sales\b.*|release history|accolades|see also|notes\b.*|footnotes|references|citations|sources|bibliography|works cited|further reading|external links)$/i;

export function parseSections(articleText: string): Section[] {
  let section: Section = { heading: '', level: 1, paragraphs: [] };
  const sections = [section];
  for (const rawLine of articleText.split(/[\n\r\u2028\u2029]+/)) {
    const line = rawLine.replace(/\s+/g, ' ').trim();
    const [, marks, heading = ''] = /^(={2,6}) ?(.+?) ?\1$/.exec(line) ?? [];
    if (marks) {
      section = { heading, level: marks.length, paragraphs: [] };
      sections.push(section);
    } else if (line !== '') {
      section.paragraphs.push(line);
    }
  }
  return sections;
}

/** Returns the section at `index` with its subsections. */
export function getSectionTree(sections: Section[], index: number): Section[] {
  const level = sections[index]?.level ?? 0;
  const endIndex = sections.findIndex((other, at) => at > index && other.level <= level);
  return sections.slice(index, endIndex < 0 ? undefined : endIndex);
}

/** Makes one line literal in Markdown: no link, image, HTML, emphasis, list or table survives. */
function escapeMarkdown(line: string): string {
  return line
    .replace(/[\\`*_[\]<>&~|#]/g, '\\$&')
    .replace(/:\/\//g, '\\://')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

function removeReferenceSections(sections: Section[]): Section[] {
  const removed = new Set(
    sections.flatMap((section, index) =>
      REFERENCE_HEADING_PATTERN.test(section.heading) ? getSectionTree(sections, index) : [],
    ),
  );
  return sections.filter((section) => !removed.has(section));
}

/** Renders prose sections, ending with the paragraph that reaches `maxLength` characters. */
export function renderStory(sections: Section[], maxLength: number): string {
  const blocks: string[] = [];
  let length = 0;
  // A heading is written only once a paragraph follows it.
  let pendingHeadings: Section[] = [];
  for (const section of removeReferenceSections(sections)) {
    pendingHeadings = pendingHeadings.filter((pending) => pending.level < section.level);
    if (section.heading !== '') pendingHeadings.push(section);
    for (const paragraph of section.paragraphs) {
      if (length >= maxLength) return blocks.join('\n\n');
      for (const { level, heading } of pendingHeadings.splice(0)) {
        blocks.push(`${level > 2 ? '###' : '##'} ${escapeMarkdown(heading)}`);
      }
      blocks.push(escapeMarkdown(paragraph));
      length += paragraph.length;
    }
  }
  return blocks.join('\n\n');
}
