import * as Notifications from 'expo-notifications';

import type { ReminderScheduler } from './reminderScheduler';

const REMINDER_ID = 'daily-practice';

export const deviceReminderScheduler: ReminderScheduler = {
  async scheduleReminder({ hour, minute }) {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return false;

    // The fixed identifier replaces the previous reminder.
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: "Today's practice is ready",
        body: 'A few minutes now will count on exam day.',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
    return true;
  },

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
