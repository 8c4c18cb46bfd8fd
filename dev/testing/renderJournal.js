import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

const NOW = '2027-01-10T09:41:00-05:00';

const ENTRIES = [
  {
    title: 'Harbour',
    body: '<p>The tide was in by the lighthouse.</p>',
    mood: 5,
    tagNames: ['Sea', 'Walks'],
    favorite: true,
    createdAt: '2027-01-08T08:00-05:00',
  },
  {
    title: 'Forest',
    body: '<p>Fog in the pines.</p>',
    mood: 4,
    tagNames: ['Walks'],
    createdAt: '2027-01-03T10:00-05:00',
  },
  {
    title: 'Ferry',
    body: '<p>Un café noir, waiting for the tide.</p>',
    mood: 2,
    tagNames: ['Sea'],
    createdAt: '2026-03-01T07:30+08:00',
  },
];

/** Launches the services on 10 January 2027, with `entries` saved. */
export async function createJournalServices(entries = ENTRIES) {
  const services = await createTestServices();
  const { journal, platform } = services;
  platform.clock.advance(Date.parse(NOW) - platform.clock.now());
  const entriesByTitle = {};
  for (const { tagNames = [], ...fields } of entries) {
    const tags = await Promise.all(tagNames.map(journal.createTag));
    const tagIds = tags.map(tag => tag.id);
    entriesByTitle[fields.title] = await journal.saveEntry({
      ...fields,
      tagIds,
    });
  }
  return { services, entriesByTitle };
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openJournalTab(services) {
  await renderApp(services);
  await pressControl('Journal', 'tab');
}

/** Renders the Journal tab over `entries`, or three standard ones. */
export async function renderJournal(entries) {
  const fixture = await createJournalServices(entries);
  await openJournalTab(fixture.services);
  return fixture;
}

export async function chooseMenuItem(name) {
  await pressControl('More');
  await pressControl(name);
}

/** Waits until the cards have exactly `titles`, in any order. */
export function waitForCards(titles) {
  // A card's label is "title, weekday day month year, ...". FlashList recycles
  // views, so their order in the tree is not their order on screen.
  const listTitles = () =>
    screen
      .queryAllByLabelText(/^(?!Photo from)[^,]+, \w+day \d+ \w+ \d{4}/)
      .map(card => card.props.accessibilityLabel.split(',')[0]);
  return waitFor(() => expect(listTitles().sort()).toEqual([...titles].sort()));
}
