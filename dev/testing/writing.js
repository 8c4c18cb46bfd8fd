import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { openJournalTab } from './renderJournal';
import { pressControl } from './userActions';

export const TEST_IMAGE = { bytes: new Uint8Array([1]), width: 4, height: 3 };

/** Renders the Journal tab, after `prepare(services)` has stored its entries. */
export async function openJournal(prepare) {
  const services = await createTestServices();
  await prepare?.(services);
  await openJournalTab(services);
  return services;
}

export async function openNewEntry(templateName = /Blank page/) {
  const services = await openJournal();
  await pressControl('Start writing');
  await pressControl(templateName);
  await screen.findByLabelText('Title');
  return services;
}

/** Sends the events of the native rich text view labelled `label`. */
export async function typeHtml(html, label = 'Entry text') {
  const input = screen.getAllByLabelText(label).at(-1);
  await act(async () => {
    fireEvent(input, 'inputFocus');
    input.props.onChangeHtml({
      nativeEvent: { value: `<html>${html}</html>` },
    });
  });
}

export async function listStoredEntries({ journal }) {
  return (await journal.listFullEntries({})).entries;
}
