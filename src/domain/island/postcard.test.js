import {
  getCaptionFontSize,
  isCaptionValid,
  normalizeCaption,
} from './postcard';

test('collapses spaces and line breaks in a caption', () => {
  expect(normalizeCaption('  Wish\n\nyou   were here ')).toBe(
    'Wish you were here',
  );
});

test('counts an emoji as one character', () => {
  expect(isCaptionValid('🌊'.repeat(120))).toBe(true);
  expect(isCaptionValid('🌊'.repeat(121))).toBe(false);
});

test.each([
  ['a short caption', 'Wish you were here', 17],
  ['120 letters', 'a'.repeat(120), 12.9],
  ['120 ideographs', '海'.repeat(120), 8.7],
])('sizes %s to fit', (_name, caption, expectedSize) => {
  expect(getCaptionFontSize(caption)).toBeCloseTo(expectedSize, 1);
});
