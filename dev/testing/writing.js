import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

export const TEST_IMAGE = { bytes: new Uint8Array([1]), width: 4, height: 3 };

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Renders the Journal tab, after `prepare(services)` has stored its entries. */
export async function openJournal(prepare) {
  const services = await createTestServices();
  await prepare?.(services);
  await renderApp(services);
  await userEvent.press(await screen.findByRole('tab', { name: 'Journal' }));
  return services;
}

export async function openNewEntry(templateName = /Blank page/) {
  const services = await openJournal();
  await pressButton('Start writing');
  await pressButton(templateName);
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
