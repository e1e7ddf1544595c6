export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface ReminderScheduler {
  /** Replaces the daily reminder. Resolves to false if the learner denies notifications. */
  scheduleReminder: (time: TimeOfDay) => Promise<boolean>;
  cancelReminder: () => Promise<void>;
}
