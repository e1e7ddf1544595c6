import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, TouchableCard, type TouchableProps } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Playlist } from '@/lib/api/types';
import { spacingScale, type Tone } from '@/theme';

import { PlaylistProgress } from './PlaylistProgress';

const TILE_TONES: readonly Tone[] = ['purple', 'green', 'orange', 'blue'];

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  playlist: Playlist;
  /** A tile sits in a carousel; a row spans a vertical list. */
  layout: 'tile' | 'row';
}

export function PlaylistCard({ playlist, layout, ...touchableProps }: Props): ReactNode {
  const navigation = useAppNavigation();
  const tone = TILE_TONES[playlist.title.length % TILE_TONES.length] ?? 'purple';
  return (
    <TouchableCard
      style={styles[layout]}
      onPress={() => navigation.navigate('PlaylistDetail', { playlistId: playlist.id })}
      {...touchableProps}
    >
      <IconTile icon="list-ul" tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {playlist.title}
        </AppText>
        <PlaylistProgress videoIds={playlist.videoIds} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, width: 200, padding: spacingScale.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    marginHorizontal: spacingScale.lg,
    marginVertical: spacingScale.xs,
  },
  title: { flexGrow: 1 },
  text: { flexGrow: 1, flexShrink: 1, gap: spacingScale.xs },
});
