import BackgroundFetch from 'react-native-background-fetch';

import { backgroundFetch, registerHeadlessTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));

beforeEach(() => jest.clearAllMocks());

async function startFetch(task) {
  await backgroundFetch.start(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { onEvent, onTimeout };
}

test('is scheduled every 30 minutes', async () => {
  await backgroundFetch.start(jest.fn());
  const [options] = BackgroundFetch.configure.mock.lastCall;
  expect(options.minimumFetchInterval).toBe(30);
});

test('finishes only after the task completes', async () => {
  const task = async () =>
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  const { onEvent } = await startFetch(task);
  await onEvent('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a task that fails', async () => {
  const { onEvent } = await startFetch(() => Promise.reject(new Error('no')));
  await expect(onEvent('task-1')).rejects.toThrow('no');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes on a timeout', async () => {
  const { onTimeout } = await startFetch(jest.fn());
  onTimeout('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('schedules nothing when background refresh is off', async () => {
  BackgroundFetch.status.mockResolvedValueOnce(1);
  await backgroundFetch.start(jest.fn());
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s polls %i times',
  async (timeout, expectedCount) => {
    const task = jest.fn();
    registerHeadlessTask(task);
    const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
    await handleEvent({ taskId: 'task-1', timeout });
    expect(task).toHaveBeenCalledTimes(expectedCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
