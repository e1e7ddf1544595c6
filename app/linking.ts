import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from '@/lib/navigation/routes';
import { parseVideoLink } from '@/lib/navigation/videoLink';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['clipband://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: '', Player: 'video/:videoId' } },
  getStateFromPath(path) {
    const params = parseVideoLink(path);
    return params
      ? { index: 1, routes: [{ name: 'Tabs' }, { name: 'Player', params }] }
      : undefined;
  },
};
