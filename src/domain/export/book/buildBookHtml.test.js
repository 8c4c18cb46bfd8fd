import { buildFullEntry } from '../../../../dev/testing/exportFixtures';
import { PDF_STYLE_IDS } from '../../../constants/export';
import { buildBookHtml } from './buildBookHtml';

function buildHtml(fields, { styleId = 'classic', title = 'Book' } = {}) {
  const entry = buildFullEntry({ displayTitle: '', dateLabel: '', ...fields });
  const cover = { title, period: 'March 2026', imprint: '1 entry' };
  return buildBookHtml({ styleId, cover, entries: [entry] });
}

test.each(PDF_STYLE_IDS)('%s escapes all typed text', styleId => {
  const text = '<u id="x">';
  const html = buildHtml(
    {
      displayTitle: text,
      note: text,
      tags: [{ name: text }],
      body: '<p onclick="run()">Sea<script>run()</script></p>',
    },
    { styleId, title: text },
  );

  expect(html.match(/&lt;u id=&quot;x&quot;&gt;/g)).toHaveLength(5);
  expect(html).not.toMatch(/<u |run\(\)/);
});

test.each(PDF_STYLE_IDS)('%s shows each photo once, in order', styleId => {
  const sources = ['file:///1.jpg', 'file:///2.jpg', 'file:///3.jpg'];
  const photos = sources.map(source => ({ source, width: 4, height: 3 }));

  expect(
    buildHtml({ photos }, { styleId }).match(/file:\/\/\/\d.jpg/g),
  ).toEqual(sources);
});

test.each([
  ['Море ', true],
  ['البحر ', false],
])('a long paragraph of %s has a drop cap: %s', (word, hasDropCap) => {
  const html = buildHtml({ body: `<p>${word.repeat(30)}</p>` });

  expect(html.includes('class="text drop-cap"')).toBe(hasDropCap);
});
