import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { TimeOfDay } from '@/lib/services/reminders/reminderScheduler';
import { updateSettings } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

/** Returns the function that sets the daily reminder, or turns it off for null. */
export function useSetReminder(): (time: TimeOfDay | null) => void {
  const { reminderScheduler } = useServices();
  const { mutate } = useMutation({
    mutationFn: async (reminderTime: TimeOfDay | null) => {
      if (reminderTime === null) {
        await reminderScheduler.cancelReminder();
      } else if (!(await reminderScheduler.scheduleReminder(reminderTime))) {
        return showToast('Allow notifications to get a reminder.', {
          label: 'Open settings',
          onPress: () => void Linking.openSettings(),
        });
      }
      updateSettings({ reminderTime });
    },
    onError: () => showToast("Couldn't change the reminder. Please try again."),
  });
  return mutate;
}
