import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmphasizedText } from '@/components/shared/EmphasizedText';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { WordDraft } from '@/lib/vocabulary/myWord';

interface Props {
  word: WordDraft;
  align: 'left' | 'center';
}

/** The subtitle line that a word was saved from. A word that the learner typed has none. */
export function SourceLine({ word, align }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { sourceVideoId: videoId, sourceLineStartMs: startMs, sourceLineText: text } = word;
  if (videoId === null || startMs === null || text === null) return null;
  return (
    <View>
      <EmphasizedText text={text} phrase={word.sourceForm ?? word.word} align={align} />
      <Button
        variant="text"
        icon="play"
        label="Play this line"
        style={styles[align]}
        onPress={() =>
          navigation.navigate('Player', {
            videoId,
            startMs,
            activity: { type: 'study', startsPlaying: true },
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  left: { alignSelf: 'flex-start' },
  center: { alignSelf: 'center' },
});
