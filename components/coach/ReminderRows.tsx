import { type ReactNode, useState } from 'react';

import { ListRow, SwitchRow } from '@/components/ui';
import { useSetReminder } from '@/hooks/coach/useSetReminder';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settingsStore';

const DEFAULT_TIME = { hour: 19, minute: 0 };
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

export function ReminderRows(): ReactNode {
  const { DateTimeDialog } = useServices();
  const setReminder = useSetReminder();
  const reminderTime = useSettingsStore((settings) => settings.reminderTime);
  const [isPicking, setIsPicking] = useState(false);
  // Only the time of this date is shown.
  const reminderDate = reminderTime && new Date(2027, 0, 1, reminderTime.hour, reminderTime.minute);

  function closeDialog(date: Date | null): void {
    setIsPicking(false);
    if (date) setReminder({ hour: date.getHours(), minute: date.getMinutes() });
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        tone="orange"
        title="Daily reminder"
        description="One notification a day"
        value={reminderTime !== null}
        onChange={(isOn) => setReminder(isOn ? DEFAULT_TIME : null)}
      />
      {reminderDate && (
        <ListRow
          icon="clock"
          tone="blue"
          title="Reminder time"
          description={reminderDate.toLocaleTimeString(undefined, TIME_FORMAT)}
          onPress={() => setIsPicking(true)}
        />
      )}
      {reminderDate && isPicking && (
        <DateTimeDialog
          title="Reminder time"
          mode="time"
          initialValue={reminderDate}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
