import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimeDialog } from './DeviceDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test('closes once with the picked date', async () => {
  const onClose = jest.fn();
  await render(
    <DeviceDateTimeDialog
      title="Exam date"
      mode="date"
      initialValue={new Date(2027, 0, 8)}
      onClose={onClose}
    />,
  );

  await act(() =>
    jest.mocked(DateTimePicker).mock.lastCall[0].onValueChange({}, new Date(2027, 1, 18)),
  );
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onClose.mock.calls).toEqual([[new Date(2027, 1, 18)]]);
});
