import { escapeText } from 'entities';
import fc from 'fast-check';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { getBodyText } from '../../domain/journal/body';
import { highlightBody } from '../../domain/journal/highlights';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const durationMs = Number(process.env.FUZZ_SECONDS ?? 0) * 1000;
const RUN_LIMIT = durationMs
  ? { numRuns: Number.MAX_SAFE_INTEGER, interruptAfterTimeLimit: durationMs }
  : { numRuns: 300 };

const FRAGMENTS = [
  ...[' ', '\n', '\t', '\u00a0', '\u3000'],
  // FTS, SQL, regular expression and HTML syntax, and the index's own labels.
  ...'" * - ^ : ( ) OR AND NOT NEAR/2 terms: \' ; -- % _ \\ [ $& <b> &amp; §e §f'.split(
    ' ',
  ),
  ...['\0', '\ud83c', '\u0301', '\u00ad', '\u200d', '\u202e', '\ufe0f'],
  ...'sea Café İ ß ﬁ ½ ™ ´ ’ ʼ … ﷺ ־ море 海边 ｶﾞ น้ำ 바다 👍🏽 🇫🇷 1️⃣'.split(' '),
];
const typedText = fc
  .array(
    fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...FRAGMENTS) },
      fc.char(),
      fc.char16bits(),
      fc.fullUnicode(),
    ),
    { maxLength: 24, size: 'max' },
  )
  .map(fragments => fragments.join(''));

function expectValidRanges(ranges, text) {
  const offsets = [0, ...ranges.flat(), text.length];
  expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
}

async function checkSearch(journal, query) {
  const { entries } = await journal.listEntries({ query });
  expect(await journal.countEntries({ query })).toBe(entries.length);
  for (const { id, excerpt, excerptHighlights } of entries) {
    const { body } = await journal.getEntry(id);
    expectValidRanges(excerptHighlights, excerpt);
    expect(getBodyText(highlightBody(body, query))).toBe(getBodyText(body));
  }
  const { spelling } = await journal.getSearchSuggestions({ query });
  expect(spelling?.entryCount).not.toBe(0);
  return entries.map(({ id }) => id);
}

test(
  'any typed text finds its own entry, and no query breaks the search',
  async () => {
    const { journal } = await createTestServices();
    await journal.saveEntry({ body: 'A café by the sea, 海边 and море' });

    await fc.assert(
      fc.asyncProperty(typedText, typedText, async (text, otherQuery) => {
        await journal.saveEntry({
          id: 'typed',
          body: escapeText(text),
        });

        expect(await checkSearch(journal, text)).toContain('typed');
        await checkSearch(journal, otherQuery);
      }),
      { seed, ...RUN_LIMIT },
    );
  },
  durationMs + 120_000,
);
