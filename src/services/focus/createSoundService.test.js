import { createTestServices } from '../../../dev/testing/createTestServices';
import { restartServices } from '../../../dev/testing/restartServices';

async function startSessionOverWaves(soundId) {
  const services = await createTestServices();
  services.sounds.setWavesOn(true);
  await services.focus.start({ soundId });
  return services;
}

afterEach(() => jest.useRealTimers());

test('is silent on a new install', async () => {
  const { sounds } = await createTestServices();

  expect(sounds.getAudibleSoundId()).toBe('silence');
});

test('remembers the waves', async () => {
  const services = await createTestServices();
  services.sounds.setWavesOn(true);

  const { sounds } = await restartServices(services);

  expect(sounds.getAudibleSoundId()).toBe('waves');
});

test('plays the session’s sound until it stops, then the waves', async () => {
  const { sounds, focus } = await startSessionOverWaves('rain');
  expect(sounds.getAudibleSoundId()).toBe('rain');

  await focus.stop();

  expect(sounds.getAudibleSoundId()).toBe('waves');
});

test('is silent while the session is paused', async () => {
  const { sounds, focus } = await startSessionOverWaves('rain');

  await focus.pause();

  expect(sounds.getAudibleSoundId()).toBe('silence');
});

test('mutes the waves in a silent session until they are chosen again', async () => {
  const { sounds } = await startSessionOverWaves('silence');
  expect(sounds.getAudibleSoundId()).toBe('silence');

  sounds.setWavesOn(true);

  expect(sounds.getAudibleSoundId()).toBe('waves');
});

test('holds the waves back after a session that ends in the background', async () => {
  const { sounds, focus, platform } = await startSessionOverWaves('rain');
  await platform.appState.setState('background');
  platform.clock.advance(25 * 60_000);
  await focus.refresh();
  expect(sounds.getAudibleSoundId()).toBe('silence');

  await platform.appState.setState('active');

  expect(sounds.getAudibleSoundId()).toBe('waves');
});

test('ends a preview after 8 seconds', async () => {
  const { sounds } = await createTestServices();
  jest.useFakeTimers();
  sounds.startPreview('birds');
  expect(sounds.getAudibleSoundId()).toBe('birds');

  jest.advanceTimersByTime(8000);

  expect(sounds.getAudibleSoundId()).toBe('silence');
});
