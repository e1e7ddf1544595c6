import type { TextStyle } from 'react-native';

import { useSettingsStore } from '@/stores/settingsStore';
import { subtitleSizes } from '@/theme';

export function useSubtitleTextStyle(): TextStyle {
  return useSettingsStore((settings) => subtitleSizes[settings.fontSize]);
}
