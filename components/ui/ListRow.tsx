import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps extends PropsWithChildren {
  title: string;
  description?: string;
  icon: string;
  tone: Tone;
  onPress?: () => void;
}

/** An icon tile with a title. Children are the trailing control; a pressable row has a chevron. */
export function ListRow({
  title,
  description,
  icon,
  tone,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={description === undefined ? title : `${title}, ${description}`}
      style={styles.row}
      onPress={onPress}
    >
      {content}
      <Icon name="chevron-right" size={14} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md, minHeight: 48 },
  text: { flex: 1 },
});
