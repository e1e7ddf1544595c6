import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';

import { Button, ModalSheet } from '@/components/ui';
import { formatLocalDate } from '@/lib/localDate';
import type { DateTimeDialogProps } from '@/lib/services/dateTimeDialog/dateTimeDialog';
import { fontFamilies, radii, spacingScale, usePalette } from '@/theme';

export function BrowserDateTimeDialog({
  title,
  mode,
  initialValue,
  minimumDate,
  onClose,
}: DateTimeDialogProps): ReactNode {
  const palette = usePalette();
  const [fields, setFields] = useState({
    date: formatLocalDate(initialValue),
    time: lightFormat(initialValue, 'HH:mm'),
  });
  return (
    <ModalSheet title={title} onClose={() => onClose(null)}>
      <input
        type={mode}
        aria-label={title}
        min={minimumDate && formatLocalDate(minimumDate)}
        value={fields[mode]}
        onChange={(event) => setFields({ ...fields, [mode]: event.target.value })}
        style={{
          padding: spacingScale.md,
          border: `1px solid ${palette.outline}`,
          borderRadius: radii.control,
          font: `17px ${fontFamilies.regular}`,
          colorScheme: palette.isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label="Done"
        disabled={fields[mode] === ''}
        onPress={() => onClose(new Date(`${fields.date}T${fields.time}`))}
      />
    </ModalSheet>
  );
}
