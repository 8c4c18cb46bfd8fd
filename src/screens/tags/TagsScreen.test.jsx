import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import {
  chooseMenuItem,
  pressControl,
  renderJournal,
  waitForCards,
} from '../../../dev/testing/renderJournal';

async function renderTags(entries) {
  const fixture = await renderJournal(entries);
  await chooseMenuItem('Tags');
  return fixture;
}

async function chooseTagAction(tagName, actionName) {
  await pressControl(new RegExp(`^${tagName},`));
  await pressControl(actionName);
}

async function submitName(name, buttonName = 'Save') {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl(buttonName);
}

test('creates the first tag from the empty state', async () => {
  await renderTags([]);
  await pressControl('New tag');

  await submitName(' Été ', 'Create');

  expect(await screen.findByLabelText('Été, 0 entries')).toBeOnTheScreen();
});

test('renames a tag to another case of its own name', async () => {
  await renderTags();
  await chooseTagAction('Sea', 'Rename');

  await submitName('sea');

  expect(await screen.findByLabelText('sea, 2 entries')).toBeOnTheScreen();
});

test('starts a second rename with the second tag’s name', async () => {
  await renderTags();
  await chooseTagAction('Sea', 'Rename');
  await submitName('Ocean');
  await screen.findByLabelText('Ocean, 2 entries');

  await chooseTagAction('Walks', 'Rename');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Walks');
});

test('offers a merge when the new name is taken', async () => {
  await renderTags();
  await chooseTagAction('Sea', 'Rename');
  await submitName('WALKS');

  await pressControl('Merge');

  expect(await screen.findByLabelText('Walks, 3 entries')).toBeOnTheScreen();
});

test('changes the colour of a tag', async () => {
  await renderTags();
  await pressControl(/^Sea,/);

  await pressControl('Amber', 'radio');

  expect(
    await screen.findByRole('radio', { name: 'Amber', checked: true }),
  ).toBeOnTheScreen();
});

test('restores a deleted tag with its entries on Undo', async () => {
  await renderTags();
  await chooseTagAction('Sea', /Delete tag/);
  await screen.findByText('“Sea” deleted');

  await pressControl('Undo');

  expect(await screen.findByLabelText('Sea, 2 entries')).toBeOnTheScreen();
});

test('filters the Journal by a tag', async () => {
  await renderTags();

  await chooseTagAction('Sea', 'Show 2 entries');

  await waitForCards(['Harbour', 'Ferry']);
});

test('searches a long list of tags, ignoring case and accents', async () => {
  const tagNames = ['Été', ...range(12).map(index => `Tag ${index}`)];
  await renderTags([{ title: 'Tagged', tagNames }]);

  fireEvent.changeText(await screen.findByLabelText('Find a tag'), ' ETE');

  expect(screen.getAllByLabelText(/, 1 entry$/)).toHaveLength(1);
});
