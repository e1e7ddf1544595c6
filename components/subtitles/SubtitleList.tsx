import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingChip } from '@/components/shared/FloatingChip';
import { ItemList } from '@/components/ui';
import { useAutoScroll } from '@/hooks/player/useAutoScroll';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useLineTranslations } from '@/hooks/translation/useLineTranslations';
import type { SubtitleLine } from '@/lib/api/types';
import { MIN_TOUCH_SIZE, spacingScale } from '@/theme';

import type { WordLookupProps } from './LineWords';
import { SubtitleRow } from './SubtitleRow';

export function SubtitleList({ getWordMark, onLookUp }: WordLookupProps): ReactNode {
  const { lines, controller } = usePlayerSession();
  const { listRef, isFollowing, setIsFollowing } = useAutoScroll();
  const { languageCode, isLineTranslated, translateLine } = useLineTranslations();
  const [initialIndex] = useState(() => controller.store.getState().activeLineIndex);

  function seekToLine(line: SubtitleLine): void {
    controller.seekToLine(line.index);
    setIsFollowing(true);
  }

  return (
    <View style={styles.container}>
      <ItemList
        // Keeps a tapped line still when the actions above it collapse.
        maintainVisibleContentPosition={{ disabled: false }}
        ref={listRef}
        testID="subtitle-list"
        data={lines}
        initialScrollIndex={initialIndex}
        keyExtractor={(line) => String(line.index)}
        contentContainerStyle={styles.content}
        onScrollBeginDrag={() => setIsFollowing(false)}
        renderItem={({ item: line }) => (
          <SubtitleRow
            line={line}
            translationLanguageCode={isLineTranslated(line) ? languageCode : null}
            getWordMark={getWordMark}
            onLookUp={onLookUp}
            onPress={seekToLine}
            onTranslate={translateLine}
          />
        )}
      />
      {!isFollowing && (
        <FloatingChip
          label="Back to current line"
          icon="location-crosshairs"
          edge="bottom"
          onPress={() => setIsFollowing(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacingScale.lg, paddingBottom: MIN_TOUCH_SIZE + spacingScale.sm },
});
