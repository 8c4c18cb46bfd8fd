import fc from 'fast-check';
import {
  formatIslandCode,
  parseIslandCode,
  parseQrText,
  toQrText,
} from './islandCode';

const OPTIONS = { seed: 8 };
const codes = fc.stringOf(
  fc.constantFrom(...'23456789ABCDEFGHJKMNPQRSTUVWXYZ'),
  { minLength: 8, maxLength: 8 },
);
const typingStyles = fc.array(
  fc.record({
    separator: fc.constantFrom('', ' ', '-', '–', '\u00a0', '\n'),
    isLowerCase: fc.boolean(),
  }),
  { minLength: 8, maxLength: 8 },
);

test('reads a code in any case, with any spaces and dashes', () => {
  fc.assert(
    fc.property(codes, typingStyles, (code, styles) => {
      const input = styles
        .map(
          ({ separator, isLowerCase }, index) =>
            separator + (isLowerCase ? code[index].toLowerCase() : code[index]),
        )
        .join('');

      expect(parseIslandCode(input)).toBe(code);
    }),
    OPTIONS,
  );
});

test('reads back its own display and QR forms', () => {
  fc.assert(
    fc.property(codes, code => {
      expect(parseIslandCode(formatIslandCode(code))).toBe(code);
      expect(parseQrText(toQrText(code))).toBe(code);
    }),
    OPTIONS,
  );
});

test('reads full-width characters', () => {
  expect(parseIslandCode('Ｋ７ｔｍ　4QXP')).toBe('K7TM4QXP');
});

test.each([
  '',
  'K7TM4QX',
  'K7TM4QXPA',
  ...[...'0O1IL_'].map(last => `K7TM4QX${last}`),
])('rejects the input %j', input => {
  expect(() => parseIslandCode(input)).toThrow(
    expect.objectContaining({ code: 'invalid_island_code' }),
  );
});

test.each(['https://example.com', 'K7TM4QXP', 'Tideleaf island nope'])(
  'rejects the QR text %j',
  text => {
    expect(() => parseQrText(text)).toThrow(
      expect.objectContaining({ code: 'foreignQrCode' }),
    );
  },
);
