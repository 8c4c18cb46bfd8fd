import { createPhonePlatform } from './platform/createPhonePlatform';
import { registerApp } from './registerApp';
import { createServices } from './services/createServices';

jest.mock('./App', () => ({}));
jest.mock('./platform/createPhonePlatform', () => ({
  createPhonePlatform: jest.fn(),
}));
jest.mock('./platform/syncNativeAppearance');
jest.mock('./services/createServices', () => ({ createServices: jest.fn() }));

let waitForServices;

beforeEach(() => {
  createServices.mockReset().mockResolvedValue('services');
  registerApp({});
  ({ waitForServices } = createPhonePlatform.mock.lastCall[0]);
});

test('starts no service before one is needed', () => {
  expect(createServices).not.toHaveBeenCalled();
});

test('starts the services once for concurrent callers', async () => {
  await Promise.all([waitForServices(), waitForServices()]);

  expect(createServices).toHaveBeenCalledTimes(1);
});

test('starts the services again after a failed launch', async () => {
  createServices.mockRejectedValueOnce(new Error('disk is full'));

  await expect(waitForServices()).rejects.toThrow('disk is full');
  expect(await waitForServices()).toBe('services');
});
