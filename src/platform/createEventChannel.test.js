import { createEventChannel } from './createEventChannel';

test('delivers an event to a listener that subscribes during launch', async () => {
  const listener = jest.fn();
  const channel = createEventChannel(async () => {
    await Promise.resolve();
    channel.subscribe(listener);
  });

  await channel.emit('pause');

  expect(listener).toHaveBeenCalledWith('pause');
});

test('resolves only after the listeners finish', async () => {
  const channel = createEventChannel(async () => {});
  let isFinished = false;
  channel.subscribe(async () => {
    await new Promise(resolve => setTimeout(resolve));
    isFinished = true;
  });

  await channel.emit('pause');

  expect(isFinished).toBe(true);
});

test('skips an unsubscribed listener', async () => {
  const channel = createEventChannel(async () => {});
  const listener = jest.fn();
  channel.subscribe(listener)();

  await channel.emit('pause');

  expect(listener).not.toHaveBeenCalled();
});
