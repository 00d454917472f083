import type { Reminder, Reminders } from '../../src/services/reminders';

/** Records the reminders instead of scheduling them. */
export interface FakeReminders extends Reminders {
  getScheduled(): Reminder[];
}

export function createFakeReminders(): FakeReminders {
  let scheduledReminders: Reminder[] = [];
  return {
    getScheduled: () => scheduledReminders,
    async replaceAll(reminders) {
      scheduledReminders = reminders;
    },
    async cancelAll() {
      scheduledReminders = [];
    },
  };
}
