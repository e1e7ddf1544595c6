import { settingsSchema } from '@/lib/settings/settings';

import { createPersistedStore } from './createPersistedStore';

export const {
  useStore: useSettingsStore,
  hydrateStore: hydrateSettings,
  saveState: saveSettings,
  updateState: updateSettings,
} = createPersistedStore('clipband.settings', settingsSchema);
