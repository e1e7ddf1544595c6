import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VideoTitle } from '@/components/catalogue/VideoTitle';
import { VideoMoment } from '@/components/shared/VideoMoment';
import { AppText, Card, IconButton, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { NoteSummary } from '@/lib/notes/note';
import { spacingScale } from '@/theme';

export function NoteRow({ note }: { note: NoteSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { id, videoId, timestampMs, firstLine } = note;

  function editNote(): void {
    navigation.navigate('NoteEditor', { noteId: id });
  }

  function openNote(): void {
    if (videoId === null || timestampMs === null) editNote();
    else navigation.navigate('Player', { videoId, startMs: timestampMs });
  }

  return (
    <Card style={styles.card}>
      <Touchable style={styles.content} onPress={openNote}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {firstLine}
        </AppText>
        <VideoMoment timeMs={timestampMs}>
          {videoId === null ? 'General note' : <VideoTitle videoId={videoId} />}
        </VideoMoment>
      </Touchable>
      <IconButton
        icon="pen-to-square"
        isOutlined
        label={`Edit note: ${firstLine}`}
        onPress={editNote}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.sm,
    paddingVertical: spacingScale.md,
    paddingRight: spacingScale.xs,
  },
  content: { flex: 1, justifyContent: 'center', gap: spacingScale.xs },
});
