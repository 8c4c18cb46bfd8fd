import fc from 'fast-check';
import {
  createEntryFileName,
  createPhotoLink,
  formatSequenceNumber,
} from './fileNames';

const createName = title =>
  createEntryFileName({ title, createdAt: '2025-11-03T00:00+01:00' }, '07');

test.each([
  ['Lunch on the cliffs', '07 2025-11-03 Lunch on the cliffs.md'],
  ['3/4 moon?', '07 2025-11-03 3 4 moon.md'],
  ['../../up...', '07 2025-11-03 .. .. up.md'],
  ['a\u202Egpj.exe', '07 2025-11-03 agpj.exe.md'],
  ['', '07 2025-11-03.md'],
])('names the entry titled %j', (title, expectedName) => {
  expect(createName(title)).toBe(expectedName);
});

test('gives any title a portable name within 255 bytes', () => {
  const title = fc.oneof(
    fc.fullUnicodeString({ maxLength: 120, size: 'max' }),
    fc.stringOf(fc.constantFrom(...'한海🌊/\\:*?"<>|. \n'), { size: 'large' }),
  );
  fc.assert(
    fc.property(title, text => {
      const name = createName(text);

      expect(name).toMatch(/^07 2025-11-03[^/\\:*?"<>|\p{Cc}\p{Cs}]*\.md$/u);
      expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThan(256);
    }),
    { seed: 12 },
  );
});

test('pads sequence numbers so that names sort in export order', () => {
  expect(formatSequenceNumber(8, 120)).toBe('009');
});

test('keeps the extension in a photo link', () => {
  expect(createPhotoLink({ path: 'photos/a.png' }, '07', 1)).toBe(
    'photos/07-2.png',
  );
});
