import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { useLocalDate } from '@/hooks/useLocalDate';
import { useServices } from '@/hooks/useServices';
import { formatLocalDate } from '@/lib/localDate';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const DATE_FORMAT = { day: 'numeric', month: 'long', year: 'numeric' } as const;

export function ExamDateRow(): ReactNode {
  const { DateTimeDialog } = useServices();
  const today = useLocalDate();
  const examDate = useSettingsStore((settings) => settings.examDate);
  const [isPicking, setIsPicking] = useState(false);

  function closeDialog(date: Date | null): void {
    setIsPicking(false);
    if (date) updateSettings({ examDate: formatLocalDate(date) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          icon="calendar-day"
          tone="orange"
          title="Exam date"
          description={
            examDate === null
              ? 'Not booked yet'
              : parseISO(examDate).toLocaleDateString('en-GB', DATE_FORMAT)
          }
          onPress={() => setIsPicking(true)}
        />
      </View>
      {examDate !== null && (
        <IconButton
          icon="xmark"
          label="Clear exam date"
          onPress={() => updateSettings({ examDate: null })}
        />
      )}
      {isPicking && (
        <DateTimeDialog
          title="Exam date"
          mode="date"
          initialValue={parseISO(examDate ?? today)}
          minimumDate={parseISO(today)}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
