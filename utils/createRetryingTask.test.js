import { createRetryingTask } from './createRetryingTask';

beforeEach(() => jest.useFakeTimers());

test('runs requested during a run share one further run', async () => {
  const execute = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const task = createRetryingTask(execute, () => {});
  task.run();
  await jest.advanceTimersByTimeAsync(10);

  [1, 2, 3].forEach(() => task.run());
  await jest.advanceTimersByTimeAsync(1_000);

  expect(execute).toHaveBeenCalledTimes(2);
});

test('a failure is retried until it succeeds', async () => {
  const execute = jest
    .fn()
    .mockRejectedValueOnce(new Error('first'))
    .mockRejectedValueOnce(new Error('second'));

  createRetryingTask(execute, () => {}).run();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(execute).toHaveBeenCalledTimes(3);
});

test('no run starts before Retry-After has passed', async () => {
  const execute = jest.fn().mockRejectedValueOnce({ retryAfterMs: 60_000 });
  const task = createRetryingTask(execute, () => {});
  await task.run();

  await jest.advanceTimersByTimeAsync(59_000);
  await task.run();

  expect(execute).toHaveBeenCalledTimes(1);
});
