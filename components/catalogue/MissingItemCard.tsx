import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, TouchableCard, type TouchableProps } from '@/components/ui';
import { spacingScale } from '@/theme';

interface Props extends TouchableProps {
  title: string;
  isRemoved: boolean;
}

export function MissingItemCard({ title, isRemoved, ...touchableProps }: Props): ReactNode {
  return (
    <TouchableCard style={styles.card} {...touchableProps}>
      <ListRow
        icon={isRemoved ? 'ban' : 'wifi'}
        tone="grey"
        title={title}
        description={isRemoved ? 'No longer available' : "Couldn't load it. Tap to retry."}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacingScale.lg, marginVertical: spacingScale.xs },
});
