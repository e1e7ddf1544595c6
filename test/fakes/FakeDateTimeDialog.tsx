import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeDialogProps } from '@/lib/services/dateTimeDialog/dateTimeDialog';

/** Picks the local date and time that a test types, such as `2027-02-18T19:30`. */
export function FakeDateTimeDialog({ onClose }: DateTimeDialogProps): ReactNode {
  return <TextInput aria-label="Date and time" onChangeText={(text) => onClose(new Date(text))} />;
}
