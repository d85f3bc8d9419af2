import { createTask } from '@/lib/backup/task';
import { TASK_OPTIONS } from '@/test/support/backups';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('continues without a timer while its time slice lasts', async () => {
  const task = createTask(TASK_OPTIONS);
  jest.advanceTimersByTime(5);

  await task.yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

it('yields through a timer once its time slice is used up', () => {
  const task = createTask(TASK_OPTIONS);
  jest.advanceTimersByTime(20);

  void task.yieldIfDue();

  expect(jest.getTimerCount()).toBe(1);
});
