import * as TaskManager from 'expo-task-manager';

/** Runs the latest executor of `taskName`. The test must `jest.mock` expo-task-manager. */
export function runBackgroundTask(taskName: string, data: unknown, error: unknown = null) {
  const [, executor] = jest
    .mocked(TaskManager.defineTask)
    .mock.calls.findLast(([name]) => name === taskName);
  return executor({ data, error, executionInfo: { eventId: 'event-1', taskName } });
}
