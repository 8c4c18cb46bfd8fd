import { createAppStateStandIn } from '../../../dev/standIns/createAppStateStandIn';
import { createAutosave } from './createAutosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startAutosave() {
  const saveFields = jest.fn(async () => {});
  const appState = createAppStateStandIn();
  const autosave = createAutosave({ saveFields, appState });
  return { autosave, saveFields, appState, stop: autosave.start() };
}

/** Makes the next write wait for the returned function. */
function deferNextWrite(saveFields) {
  let finishWrite;
  const write = new Promise(resolve => {
    finishWrite = resolve;
  });
  saveFields.mockReturnValueOnce(write);
  return finishWrite;
}

test('saves every 3 s during continuous typing', async () => {
  const { autosave, saveFields } = startAutosave();

  for (const title of ['a', 'ab', 'abc', 'abcd', 'abcde', 'abcdef']) {
    autosave.setFields({ title });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(saveFields.mock.calls).toEqual([
    [{ title: 'abc' }],
    [{ title: 'abcdef' }],
  ]);
});

test('writes nothing without an edit', async () => {
  const { autosave, saveFields } = startAutosave();

  expect(await autosave.flush()).toBe(true);
  expect(saveFields).not.toHaveBeenCalled();
});

test('writes only the fields edited since the last write', async () => {
  const { autosave, saveFields } = startAutosave();
  autosave.setFields({ title: 'Tide' });
  await autosave.flush();

  autosave.setFields({ mood: 4 });
  await autosave.flush();

  expect(saveFields).toHaveBeenLastCalledWith({ mood: 4 });
});

test.each(['inactive', 'background'])(
  'saves at once when the app state becomes %s',
  async state => {
    const { autosave, saveFields, appState } = startAutosave();
    autosave.setFields({ title: 'Tide' });

    await appState.setState(state);

    expect(saveFields).toHaveBeenCalledWith({ title: 'Tide' });
  },
);

test('saves once more when stopped, and leaves no timer', async () => {
  const { autosave, saveFields, stop } = startAutosave();
  saveFields.mockRejectedValue(new Error('disk is full'));
  autosave.setFields({ title: 'Tide' });

  stop();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(saveFields.mock.calls).toEqual([[{ title: 'Tide' }]]);
});

test('keeps an edit made during a write for the next write', async () => {
  const { autosave, saveFields } = startAutosave();
  const finishWrite = deferNextWrite(saveFields);
  autosave.setFields({ title: 'one', mood: 3 });
  await jest.advanceTimersByTimeAsync(3000);

  autosave.setFields({ title: 'one two' });
  finishWrite();
  await jest.advanceTimersByTimeAsync(3000);

  expect(saveFields).toHaveBeenLastCalledWith({ title: 'one two' });
});

test('starts no write while another is in progress', async () => {
  const { autosave, saveFields } = startAutosave();
  deferNextWrite(saveFields);
  autosave.setFields({ title: 'one' });
  await jest.advanceTimersByTimeAsync(3000);

  autosave.setFields({ title: 'one two' });
  await jest.advanceTimersByTimeAsync(9000);

  expect(saveFields).toHaveBeenCalledTimes(1);
});

test('reports a failed write, then retries it', async () => {
  const { autosave, saveFields } = startAutosave();
  const error = new Error('disk is full');
  saveFields.mockRejectedValueOnce(error);
  autosave.setFields({ title: 'Tide' });

  expect(await autosave.flush()).toBe(false);
  expect(autosave.getState()).toEqual({ hasUnsavedFields: true, error });

  await jest.advanceTimersByTimeAsync(3000);

  expect(saveFields).toHaveBeenNthCalledWith(2, { title: 'Tide' });
  expect(autosave.getState()).toEqual({ hasUnsavedFields: false, error: null });
});

test('keeps only the skipped fields unsaved', async () => {
  const { autosave, saveFields } = startAutosave();
  saveFields.mockResolvedValue(['title']);
  autosave.setFields({ title: 'Tide', mood: 4 });

  expect(await autosave.flush()).toBe(false);
  await autosave.flush();

  expect(saveFields).toHaveBeenLastCalledWith({ title: 'Tide' });
});

test('writes nothing after discard', async () => {
  const { autosave, saveFields, stop } = startAutosave();
  autosave.setFields({ title: 'Tide' });

  await autosave.discard();
  stop();
  await jest.advanceTimersByTimeAsync(3000);

  expect(saveFields).not.toHaveBeenCalled();
});
