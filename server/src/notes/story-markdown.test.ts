import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { describe, expect, it } from 'vitest';
import { FUZZ_OPTIONS } from '../../test/albums/arbitraries.ts';
import { parseSections, renderStory } from './story-markdown.ts';

function render(articleText: string, maxLength = 1000) {
  return renderStory(parseSections(articleText), maxLength);
}

describe('renderStory', () => {
  it('converts headings and paragraphs', () => {
    expect(render('Lead.\n\n== Making ==\n=== Tape ===\nOne.\nTwo.')).toBe(
      'Lead.\n\n## Making\n\n### Tape\n\nOne.\n\nTwo.',
    );
  });

  it('leaves out empty sections', () => {
    expect(render('Lead.\n== Empty ==\n== Legacy ==\nText.')).toBe('Lead.\n\n## Legacy\n\nText.');
  });

  it('leaves out reference sections with their subsections', () => {
    expect(render('Lead.\n== Personnel ==\nAda\n=== Guests ===\nBen')).toBe('Lead.');
  });

  it('stops after the paragraph that reaches maxLength', () => {
    expect(render('First.\nSecond.\n== More ==\nThird.', 8)).toBe('First.\n\nSecond.');
  });

  it('renders any upstream line as the same plain text', () => {
    const markdown = new MarkdownIt({ html: true });
    const fragments = [
      '![x](y)',
      '[x](y)',
      '[x]: y',
      '<b>',
      '<https://x.y>',
      '&lt;',
      '1. ',
      '2) ',
      'a',
      ' ',
      ...'\\`*_#>-+=|~!:',
    ];
    const lineArbitrary = fc
      .array(fc.constantFrom(...fragments))
      .map((items) => `${items.join('')}z`);
    const property = fc.property(lineArbitrary, (line) => {
      const plainText = markdown.utils.escapeHtml(line.replace(/\s+/g, ' ').trim());
      expect(markdown.render(render(line))).toBe(`<p>${plainText}</p>\n`);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
