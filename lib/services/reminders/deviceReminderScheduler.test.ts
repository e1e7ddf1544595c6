import * as Notifications from 'expo-notifications';

import { deviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('schedules one daily notification under a fixed identifier', async () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ granted: true });

  await deviceReminderScheduler.scheduleReminder({ hour: 19, minute: 30 });

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'daily-practice', trigger: { type: 'daily', hour: 19, minute: 30 } }],
  ]);
});

test('schedules nothing without permission', async () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ granted: false });

  await deviceReminderScheduler.scheduleReminder({ hour: 19, minute: 30 });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
