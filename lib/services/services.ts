import type { ComponentType } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { SqlConnection } from '@/lib/database/database';

import type { Billing } from './billing/billing';
import type { CatalogueUpdates } from './catalogueUpdates/catalogueUpdates';
import type { DateTimeDialogProps } from './dateTimeDialog/dateTimeDialog';
import type { FileExchange } from './files/fileExchange';
import type { NetworkMonitor } from './network/networkMonitor';
import type { PlayerViewProps } from './player/playerView';
import type { Recognizer } from './recognizer/recognizer';
import type { Recorder } from './recorder/recorder';
import type { RecordingFiles } from './recordingFiles/recordingFiles';
import type { ReminderScheduler } from './reminders/reminderScheduler';
import type { SpeechSynthesizer } from './speechSynthesizer/speechSynthesizer';

/** Every outside capability of the app. An entry point creates them and passes them to `App`. */
export interface Services {
  apiClient: ApiClient;
  openDatabase: () => Promise<SqlConnection>;
  networkMonitor: NetworkMonitor;
  catalogueUpdates: CatalogueUpdates;
  PlayerView: ComponentType<PlayerViewProps>;
  speechSynthesizer: SpeechSynthesizer;
  recognizer: Recognizer;
  recorder: Recorder;
  recordingFiles: RecordingFiles;
  billing: Billing;
  /** Draws the content of the fixed-height ad slot. */
  AdBanner: ComponentType;
  fileExchange: FileExchange;
  reminderScheduler: ReminderScheduler;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
