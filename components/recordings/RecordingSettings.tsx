import type { ReactNode } from 'react';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { ListRow } from '@/components/ui';
import { useConfirmDeletion, useRecordings } from '@/hooks/recordings/useRecordings';
import { formatCount } from '@/lib/text/format';
import { showToast } from '@/stores/toastStore';

export function RecordingSettings(): ReactNode {
  const { data: recordings = [] } = useRecordings();
  const confirmDeletion = useConfirmDeletion();

  function clearRecordings(): void {
    if (recordings.length === 0) showToast('There are no recordings to clear');
    else confirmDeletion(recordings, () => showToast('Recordings cleared'));
  }

  return (
    <SettingsSection title="Recordings">
      <ListRow
        icon="trash-can"
        tone="red"
        title="Clear recordings"
        description={`${formatCount(recordings.length, 'recording')} on this phone`}
        onPress={clearRecordings}
      />
    </SettingsSection>
  );
}
