import fc from 'fast-check';
import {
  compileQuery,
  createExcerpt,
  findHighlights,
  highlightBody,
  splitByHighlights,
} from './highlights';

const listHighlightedTexts = (text, query) =>
  findHighlights(text, query).map(range => text.slice(...range));

test.each([
  ['Un café noir', 'cafe', ['café']],
  ['Un cafe\u0301 noir', 'CAFÉ', ['cafe\u0301']],
  ['今天去海边散步', '海边', ['海边']],
  ['The tide, untidy tides', 'tid', ['tide', 'tides']],
  ['I don’t know', "don't", ['don’t']],
  ['paid $5', '$5', ['$5']],
  ['snake_case', 'case', ['case']],
  ['us 👩‍👩‍👧 three', '👩‍👩‍👧', ['👩‍👩‍👧']],
  ['anything', '', []],
])('in %j, the query %j highlights %j', (text, query, expectedTexts) => {
  expect(listHighlightedTexts(text, query)).toEqual(expectedTexts);
});

test('marks a word that formatting splits, and no prompt', () => {
  const html =
    '<h3 data-prompt="">Seaside?</h3><p>A <b>sea</b>side &amp; more</p>';

  expect(highlightBody(html, 'seaside')).toBe(
    '<h3 data-prompt="">Seaside?</h3><p>A <b><mark>sea</mark></b><mark>side</mark> &amp; more</p>',
  );
});

test('starts an excerpt at a word shortly before the match', () => {
  const text = `${'filler '.repeat(50)}we beat the tide\nback`;

  expect(createExcerpt(text, compileQuery('tide'))).toBe(
    '…we beat the tide back',
  );
});

test('does not cut an excerpt inside an emoji', () => {
  const excerpt = createExcerpt(`a${'🌊'.repeat(200)}`, compileQuery(''));

  expect(excerpt.endsWith('🌊…')).toBe(true);
});

test('splitting by any highlights preserves the text', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), fc.string(), (head, query) => {
      const text = `${head} ${query}`;
      const parts = splitByHighlights(text, findHighlights(text, query));

      expect(parts.map(part => part.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
