import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressControl } from '../../../dev/testing/userActions';
import {
  listStoredEntries,
  openJournal,
  openNewEntry,
  typeHtml,
} from '../../../dev/testing/writing';

const typeTitle = title =>
  fireEvent.changeText(screen.getByLabelText('Title'), title);

const waitForEditorToClose = () =>
  waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());

/** Android's Back button, or the iOS back swipe that the screen prevented. */
function sendSystemBack() {
  return act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      const [nativeScreen] = screen.UNSAFE_getAllByProps({
        preventNativeDismiss: true,
      });
      nativeScreen.props.onNativeDismissCancelled({
        nativeEvent: { dismissCount: 1 },
      });
    }
  });
}

async function openStoredEntry(fields) {
  const services = await openJournal(({ journal }) =>
    journal.saveEntry({ id: 'entry', title: 'Tide', ...fields }),
  );
  await pressControl(/^Tide/);
  await pressControl('Edit');
  await screen.findByLabelText('Title');
  return services;
}

describe('saving', () => {
  test('stores the whole title when leaving right after typing', async () => {
    const services = await openNewEntry();

    typeTitle('Harbour at dawn');
    await pressControl('Back');
    await waitForEditorToClose();

    expect(await listStoredEntries(services)).toMatchObject([
      { title: 'Harbour at dawn' },
    ]);
  });

  test('stores the text when the app leaves the foreground', async () => {
    const services = await openNewEntry();

    await typeHtml('<p>Fog</p>');
    await act(() => services.platform.appState.setState('background'));

    expect(await listStoredEntries(services)).toMatchObject([
      { body: '<p>Fog</p>' },
    ]);
  });

  test('keeps an entry that has only a mood', async () => {
    const services = await openNewEntry();

    await userEvent.press(screen.getByRole('radio', { name: 'Low' }));
    await pressControl('Done');
    await waitForEditorToClose();

    expect(await listStoredEntries(services)).toMatchObject([{ mood: 2 }]);
  });

  test('creates nothing from an untouched template', async () => {
    const services = await openNewEntry(/Gratitude/);
    expect(screen.getByText('Who made the day easier?')).toBeVisible();

    await pressControl('Done');
    await waitForEditorToClose();

    expect(await listStoredEntries(services)).toEqual([]);
  });

  test('keeps what is typed when the stored entry changes', async () => {
    const { journal, platform } = await openStoredEntry();

    typeTitle('one two');
    await act(async () => {
      await journal.saveEntry({ id: 'entry', title: 'Remote' });
      await platform.appState.setState('active');
    });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('one two');
  });
});

describe('when the disk is full', () => {
  async function failSave() {
    const services = await openNewEntry();
    services.platform.disk.isFull = true;
    typeTitle('Harbour');
    await act(() => services.platform.appState.setState('inactive'));
    return services;
  }

  test('keeps the text on screen, and saves it on Retry', async () => {
    const services = await failSave();
    expect(screen.getByText(/Your writing is still here/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour');

    services.platform.disk.isFull = false;
    await pressControl('Retry');

    expect(await screen.findByText('Saved')).toBeVisible();
    expect(await listStoredEntries(services)).toMatchObject([
      { title: 'Harbour' },
    ]);
  });

  test('asks before leaving, and stays on Keep writing', async () => {
    await failSave();

    await pressControl('Back');
    await pressControl('Keep writing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour');
  });

  test('asks before leaving by the system’s back action', async () => {
    await failSave();

    await sendSystemBack();

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('leaves on Discard changes', async () => {
    const services = await failSave();

    await pressControl('Back');
    await pressControl('Discard changes');
    await waitForEditorToClose();

    expect(await listStoredEntries(services)).toEqual([]);
  });
});

describe('limits', () => {
  test('explains an overlong title without cutting it', async () => {
    await openNewEntry();

    typeTitle('a'.repeat(123));

    expect(screen.getByText(/120 characters. It’s 3 characters/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(123));
  });

  test('explains overlong text', async () => {
    await openNewEntry();

    await typeHtml(`<p>${'a'.repeat(100_001)}</p>`);

    expect(screen.getByText(/100,000.*1 character over/)).toBeVisible();
  });
});

describe('the date', () => {
  const createdAt = '2025-11-03T00:00+01:00';

  test('is the entry’s own day in any device zone', async () => {
    await openStoredEntry({ createdAt });

    expect(screen.getByText('3 Nov 2025')).toBeVisible();
  });

  test('changes within the entry’s UTC offset', async () => {
    const services = await openStoredEntry({ createdAt });

    await pressControl(/3 Nov 2025/);
    fireEvent(screen.getByLabelText('Time'), 'change', {
      target: { value: '21:15' },
    });
    await act(() => services.platform.appState.setState('background'));

    expect(await listStoredEntries(services)).toMatchObject([
      { createdAt: '2025-11-03T21:15:00.000+01:00' },
    ]);
  });
});

test('adds the existing tag for a name typed in another case', async () => {
  const services = await openNewEntry();
  await act(() => services.journal.createTag('Été'));

  await pressControl('Add tag');
  await userEvent.type(screen.getByLabelText('Find or create a tag'), ' ÉTÉ ');
  await pressControl('Done');

  expect(await screen.findByLabelText('Remove tag Été')).toBeVisible();
  expect(await services.journal.listTags()).toHaveLength(1);
});

test('the heart of a stored entry is written at once', async () => {
  const { journal } = await openStoredEntry();

  await pressControl('Add to favourites');

  await waitFor(async () =>
    expect((await journal.getEntry('entry')).favorite).toBe(true),
  );
});

test('deletes after confirmation, and Undo restores the last edit', async () => {
  const { journal } = await openStoredEntry();
  typeTitle('Tide out');

  await pressControl('More');
  await pressControl('Delete entry');
  expect(await journal.countEntries({})).toBe(1);
  await pressControl('Delete');
  await waitForEditorToClose();
  expect(await journal.countEntries({})).toBe(0);
  await pressControl('Undo');

  expect(
    await screen.findByRole('button', { name: /^Tide out/ }),
  ).toBeVisible();
});
