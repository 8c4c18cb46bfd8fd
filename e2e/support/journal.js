const LONG_PRESS_MS = 700;

/** Locators and gestures for the Journal tab. */
export function getJournalControls(page) {
  const results = page.getByTestId('journal-results');
  const getButton = name => page.getByRole('button', { name, exact: true });
  const getCard = title =>
    results.getByTestId('entry-card').filter({ hasText: title });

  return {
    results,
    getButton,
    getCard,
    cards: results.getByTestId('entry-card'),
    searchField: page.getByRole('searchbox', { name: 'Search your journal' }),
    showView: name => page.getByRole('radio', { name, exact: true }).click(),
    toggleOption: name =>
      page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click(),
    showResults: () =>
      page
        .getByRole('button', { name: /^(Show [\d,]+ entr|No entries match)/ })
        .click(),
    pressAndHoldCard: title =>
      getCard(title).getByText(title).first().click({ delay: LONG_PRESS_MS }),

    async chooseMenuItem(name) {
      await getButton('More').click();
      await getButton(name).click();
    },

    async scrollBy(distance) {
      await results.hover();
      await page.mouse.wheel(0, distance);
    },
  };
}

/** Opens the Journal tab of a new install that holds the sample journal. */
export async function openSampleJournal(openApp) {
  const device = await openApp({ now: '2027-01-10T09:41:00Z' });
  await device.loadSampleJournal();
  await device.openTab('Journal');
  return { device, ...getJournalControls(device.page) };
}
