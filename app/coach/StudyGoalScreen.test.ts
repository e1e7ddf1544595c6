import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, typeText } from '@/test/support/actions';
import { launchApp } from '@/test/support/launchApp';

async function openStudyGoal() {
  const device = await launchApp();
  await pressButton("Start today's practice");
  await pressButton('Edit goal');
  return device;
}

// Testing Library does not find Android's native switch by role.
async function switchReminder(isOn) {
  await fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isOn);
  await advanceTime();
}

test('schedules the reminder at the chosen time', async () => {
  const { reminderScheduler } = await openStudyGoal();
  await switchReminder(true);

  await pressButton(/^Reminder time/);
  await typeText('Date and time', '2027-01-08T07:45');

  expect(reminderScheduler.scheduledTime).toEqual({ hour: 7, minute: 45 });
});

test('cancels the reminder when it is switched off', async () => {
  const { reminderScheduler } = await openStudyGoal();
  await switchReminder(true);

  await switchReminder(false);

  expect(reminderScheduler.scheduledTime).toBeNull();
});

test('leaves the reminder off, with a way to the system settings, when permission is denied', async () => {
  const { reminderScheduler } = await openStudyGoal();
  reminderScheduler.isPermitted = false;

  await switchReminder(true);

  expect(screen.queryByRole('button', { name: /^Reminder time/ })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
