import type { ReminderScheduler, TimeOfDay } from '@/lib/services/reminders/reminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  isPermitted = true;
  scheduledTime: TimeOfDay | null = null;

  async scheduleReminder(time: TimeOfDay): Promise<boolean> {
    if (this.isPermitted) this.scheduledTime = time;
    return this.isPermitted;
  }

  async cancelReminder(): Promise<void> {
    this.scheduledTime = null;
  }
}
