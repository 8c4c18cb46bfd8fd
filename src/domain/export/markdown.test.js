import { escapeText } from 'entities';
import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { parse } from 'yaml';
import {
  buildFullEntry,
  parseMarkdownEntry,
} from '../../../dev/testing/exportFixtures';
import { parseBody } from '../journal/body';
import { buildMarkdownEntry } from './markdown';

const renderer = new MarkdownIt({ html: true });
const exportEntry = (fields, photoLinks = []) =>
  parseMarkdownEntry(buildMarkdownEntry(buildFullEntry(fields), photoLinks));
const convertBody = body => exportEntry({ body }).content;

const typedText = fc
  .array(
    fc.constantFrom(
      ...'*#<>[]()_`~\\|!-+=.:&$" ',
      ...['1.', '2)', '1', '---', '**', '&amp;', '<b>', '<!--', 'a', '海'],
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map(parts => parts.join(''))
  .filter(text => text.trim() !== '');

/** Each visible character with the tags around it. */
function listStyledCharacters(html) {
  const openNames = [];
  return parseBody(html).flatMap(({ type, name, text }) => {
    if (type === 'text') {
      const path = [...openNames].sort().filter(tag => tag !== 'p');
      return [...text.replace(/\s/g, '')].map(letter => `${path}:${letter}`);
    }
    if (type === 'open') {
      openNames.push(name);
    } else {
      openNames.pop();
    }
    return [];
  });
}

test('writes every field to the front matter', () => {
  const { fields } = exportEntry({
    title: 'Tide: "low"',
    mood: 4,
    tags: [{ name: 'Sea' }, { name: '#1' }],
    favorite: true,
    note: 'First line\n---\nSecond line, long enough to tempt a block scalar',
    collectionNames: ['Summer'],
    templateId: 'gratitude',
  });

  expect(fields).toEqual({
    id: 'entry-1',
    title: 'Tide: "low"',
    date: '2026-03-01T07:30+08:00',
    mood: 4,
    tags: ['Sea', '#1'],
    favorite: true,
    note: 'First line\n---\nSecond line, long enough to tempt a block scalar',
    collections: ['Summer'],
    template: 'gratitude',
  });
});

test.each(['no', '12:30', '2026-03-01', 'null'])(
  'keeps the title %s a string for YAML 1.1 readers',
  title => {
    const text = buildMarkdownEntry(buildFullEntry({ title }), []);

    expect(parse(text.split('---')[1], { version: '1.1' }).title).toBe(title);
  },
);

test('converts formatting to Markdown', () => {
  expect(
    convertBody(
      '<h2>Day</h2><p>A <b>big</b>, <i>calm</i> sea</p><ul><li>one</li><li>two</li></ul><ol><li>first</li></ol><blockquote><p>said</p></blockquote>',
    ),
  ).toBe(
    '## Day\n\nA **big**, _calm_ sea\n\n- one\n- two\n\n1. first\n\n> said',
  );
});

test('uses inline HTML for emphasis inside a word', () => {
  expect(convertBody('<p><i>sea</i>side</p>')).toBe('<i>sea</i>side');
});

test('keeps a space that is the only bold character', () => {
  expect(convertBody('<p>low<b> </b>tide</p>')).toBe('low tide');
});

test('keeps answered prompts only', () => {
  expect(
    convertBody(
      '<h3 data-prompt="">Why?</h3><p>So.</p><h3 data-prompt="">How?</h3><p></p>',
    ),
  ).toBe('### Why?\n\nSo.');
});

test('puts the title first and the photos last', () => {
  const entry = { title: '#1 *day*', body: '<p>Text</p>' };

  expect(exportEntry(entry, ['photos/1-1.jpg']).content).toBe(
    '# \\#1 \\*day\\*\n\nText\n\n![](photos/1-1.jpg)',
  );
});

test('typed Markdown and HTML stay text, with their formatting', () => {
  const run = fc
    .tuple(
      fc.constantFrom('%', '%', '<b>%</b>', '<i>%</i>', '<b><i>%</i></b>'),
      typedText,
    )
    .map(([template, text]) => template.replace('%', () => escapeText(text)));
  const line = fc
    .array(run, { minLength: 1, maxLength: 3 })
    .map(runs => runs.join(''));
  const block = fc
    .tuple(
      fc.constantFrom(
        '<p>%</p>',
        '<p>%<br>%</p>',
        '<h2>%</h2>',
        '<ul><li>%</li><li>%</li></ul>',
        '<ol><li>%<br>%</li></ol>',
        '<blockquote><p>%</p><p>%</p></blockquote>',
      ),
      fc.tuple(line, line),
    )
    .map(([template, [...lines]]) => template.replace(/%/g, () => lines.pop()));

  fc.assert(
    fc.property(fc.array(block, { maxLength: 3 }), blocks => {
      const body = blocks.join('');
      const renderedHtml = renderer.render(convertBody(body));

      expect(listStyledCharacters(renderedHtml)).toEqual(
        listStyledCharacters(body),
      );
    }),
    { seed: 12, numRuns: 1000 },
  );
});
