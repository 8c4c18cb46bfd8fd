import { writeFile } from 'node:fs/promises';
import { openExport, previewBook } from './support/export';
import { expect, test } from './support/fixtures';
import { getButton } from './support/writing';

const A5_MEDIA_BOX = /\/MediaBox \[0 0 4(19|20)[.\d]* 59[45][.\d]*\]/g;
const PARAGRAPH =
  '<p>We left before the harbour woke and took the long path over the headland. The gorse smelled of coconut, and somewhere below us a bell buoy kept slow time with the swell.</p>';

const ENTRIES = [
  {
    title: 'Lunch on the cliffs',
    body: `${PARAGRAPH}<p>Bread, <b>far too much</b> cheese, and the first <i>strawberries</i> of the year.</p>`,
    mood: 5,
    tags: ['Summer', 'Family'],
    photoNames: ['picnic-in-the-meadow'],
  },
  {
    title: '海边的一天 🌊',
    body: '<p>今天去海边散步，风很轻。波の音を聞きながら歩いた。바다가 고요했다.</p><p>Море было тёплым и тихим, мы шли до самого маяка. 🐚🌅</p><p>مشينا على شاطئ البحر حتى غابت الشمس، وكان الهواء لطيفًا.</p><ul><li>صدف</li><li>رمل</li></ul>',
    mood: 4,
    tags: ['旅行', 'سفر'],
    photoNames: ['harbour-at-dawn', 'tide-pools'],
  },
  {
    title: 'A <long> week & what it taught me',
    body: `<h3 data-prompt="">What went well?</h3>${PARAGRAPH.repeat(4)}<h2>To remember</h2><ol><li>Start earlier</li><li>Take the flask</li></ol><blockquote><p>The tide does not hurry.</p></blockquote>${PARAGRAPH.repeat(3)}`,
    mood: 2,
    tags: [],
    note: 'Read this when the weeks blur together.',
    photoNames: ['misty-forest-trail', 'mountain-lake'],
  },
];

const saveEntries = app =>
  app.run(async ({ services, platform, readSamplePhoto }, entries) => {
    const { journal, favorites } = services;
    for (const [index, entry] of entries.entries()) {
      const photoIds = [];
      for (const name of entry.photoNames) {
        const bytes = await readSamplePhoto(`${name}.jpg`);
        const { width, height } = await createImageBitmap(new Blob([bytes]));
        const uri = `/cache/${name}.jpg`;
        platform.files.writeBytes(uri, bytes);
        photoIds.push((await journal.importPhoto({ uri, width, height })).id);
      }
      const tags = await Promise.all(entry.tags.map(journal.createTag));
      const { id } = await journal.saveEntry({
        ...entry,
        photoIds,
        tagIds: tags.map(tag => tag.id),
        createdAt: `2026-0${6 + index}-14T13:05+01:00`,
      });
      if (entry.note) {
        await favorites.setNote(id, entry.note);
      }
    }
  }, ENTRIES);

for (const styleName of ['Classic', 'Seaside', 'Botanical']) {
  test(`prints the ${styleName} book on A5 pages`, async ({
    openApp,
    page,
    context,
  }, testInfo) => {
    const app = await openApp();
    await app.setPro(true);
    await saveEntries(app);
    await openExport(app);
    await previewBook(page, styleName);
    await getButton(page, 'Next page').click();
    await expect(page.getByText(/^Page 2 of \d$/)).toBeVisible();
    await getButton(page, 'Share PDF').click();
    await page.waitForFunction(
      () => window.device.platform.share.sharedItems[0],
    );
    const html = await app.run(({ platform }) =>
      new TextDecoder().decode(platform.share.sharedItems[0].bytes),
    );

    const printPage = await context.newPage();
    await printPage.setContent(html);
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    await writeFile(testInfo.outputPath(`${styleName}.pdf`), pdf);

    // The cover, a page for each entry, and the long entry's second page.
    const pdfSource = pdf.toString('latin1');
    expect(pdfSource.match(A5_MEDIA_BOX)).toHaveLength(5);
    expect(pdfSource.match(/\/DCTDecode/g)).toHaveLength(5);
    await expect(printPage.locator('h1')).toHaveText([
      'My journal',
      ...ENTRIES.map(entry => entry.title),
    ]);
  });
}
