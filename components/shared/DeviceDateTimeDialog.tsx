import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Button, ModalSheet } from '@/components/ui';
import type { DateTimeDialogProps } from '@/lib/services/dateTimeDialog/dateTimeDialog';

/** Android's picker is a dialog of its own. The iOS picker is a view, so it gets a sheet. */
export function DeviceDateTimeDialog({
  title,
  initialValue,
  onClose,
  ...pickerProps
}: DateTimeDialogProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={value}
        onValueChange={(_event, date) => onClose(date)}
        onDismiss={() => onClose(null)}
        {...pickerProps}
      />
    );
  }
  return (
    <ModalSheet title={title} onClose={() => onClose(null)}>
      <DateTimePicker
        display="spinner"
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        {...pickerProps}
      />
      <Button label="Done" onPress={() => onClose(value)} />
    </ModalSheet>
  );
}
