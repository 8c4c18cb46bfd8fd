import { AppError } from '../../domain/AppError';
import { createBackgroundTask } from './createBackgroundTask';

const createTask = (work, canRun = () => true) =>
  createBackgroundTask({ canRun, work, onChange() {} });
const failWith = code => jest.fn().mockRejectedValue(new AppError(code, code));

beforeEach(() => {
  jest.useFakeTimers();
  // No jitter: the delays are 1 s, 2 s, 4 s.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('requests during a run share one further run', async () => {
  const work = jest.fn(() => new Promise(resolve => setTimeout(resolve, 100)));
  const task = createTask(work);
  task.runNow();
  await jest.advanceTimersByTimeAsync(50);

  task.runNow();
  task.runNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(work).toHaveBeenCalledTimes(2);
});

test('a timeout is retried with growing delays that a change does not shorten', async () => {
  const work = failWith('timeout');
  const task = createTask(work);
  await task.runNow();

  task.schedule(0);
  await jest.advanceTimersByTimeAsync(6999);

  expect(work).toHaveBeenCalledTimes(3);
});

test('a 403 is not retried', async () => {
  const work = failWith('pro_required');
  await createTask(work).runNow();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(work).toHaveBeenCalledTimes(1);
});

test('a stopped task leaves no timer', async () => {
  const task = createTask(failWith('timeout'));
  await task.runNow();

  await task.stop();

  expect(jest.getTimerCount()).toBe(0);
});
