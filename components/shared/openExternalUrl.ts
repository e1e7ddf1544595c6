import { Linking } from 'react-native';

import { showToast } from '@/stores/toastStore';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast("Couldn't open the link."));
}
