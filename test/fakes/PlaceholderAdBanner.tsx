import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function PlaceholderAdBanner(): ReactNode {
  return <Text>Sponsor banner</Text>;
}
