import fc from 'fast-check';
import {
  countCharacters,
  getContentErrorCode,
  normalizeBody,
} from './letterBody';

const texts = fc
  .array(
    fc.oneof(fc.fullUnicode(), fc.constantFrom('\0', '\ud83c', '\udf0a', '👩‍👩‍👧')),
  )
  .map(parts => parts.join(''));

/** The server's count: UTF-8 bytes that start a character other than NUL. */
const countUtf8Characters = text =>
  [...Buffer.from(text)].filter(
    byte => byte !== 0 && (byte < 0x80 || byte >= 0xc0),
  ).length;

test('counts any text as the server does', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(countCharacters(text)).toBe(countUtf8Characters(text));
    }),
    { seed: 8 },
  );
});

test('normalizes to text that survives UTF-8 unchanged', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(normalizeBody(text)).toBe(
        Buffer.from(text).toString().replaceAll('\0', ''),
      );
    }),
    { seed: 8 },
  );
});

test.each([
  ['2,000 emoji', '🌊'.repeat(2000), null, null],
  ['2,001 letters', 'a'.repeat(2001), null, 'letter_too_long'],
  ['blank text', ' \n', null, 'letter_empty'],
  ['a postcard alone', '', 'postcard-id', null],
])('validates %s', (_name, body, postcardId, expectedCode) => {
  expect(getContentErrorCode({ body, postcardId })).toBe(expectedCode);
});
