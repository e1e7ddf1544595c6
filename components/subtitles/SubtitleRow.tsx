import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { TranslatedText } from '@/components/translation/TranslatedText';
import { Touchable } from '@/components/ui';
import { usePlaybackState } from '@/hooks/player/usePlayerSession';
import type { SubtitleLine } from '@/lib/api/types';
import { splitWords } from '@/lib/text/tokenize';
import { createThemedStyles, radii, spacingScale } from '@/theme';

import { LineActions } from './LineActions';
import { LineWords, type WordLookupProps } from './LineWords';

const LOOK_UP_ACTION_PREFIX = 'lookUp:';

interface Props extends WordLookupProps {
  line: SubtitleLine;
  /** Null hides the translation. */
  translationLanguageCode: string | null;
  onPress: (line: SubtitleLine) => void;
  onTranslate: (line: SubtitleLine) => void;
}

export const SubtitleRow = memo(function SubtitleRow({
  line,
  translationLanguageCode,
  getWordMark,
  onLookUp,
  onPress,
  onTranslate,
}: Props): ReactNode {
  const styles = useStyles();
  const isActive = usePlaybackState((state) => state.activeLineIndex === line.index);
  const isSelected = usePlaybackState((state) => state.selectedLineIndex === line.index);
  // A screen reader reads the line as one element, and offers its words as actions.
  const lookUpActions = [...new Set(splitWords(line.text))].map((word) => ({
    name: LOOK_UP_ACTION_PREFIX + word,
    label: `Look up ${word}`,
  }));

  return (
    <View style={[styles.row, isSelected && styles.selected, isActive && styles.active]}>
      <Touchable
        aria-label={line.text}
        aria-selected={isActive}
        accessibilityActions={lookUpActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onLookUp({ form: nativeEvent.actionName.slice(LOOK_UP_ACTION_PREFIX.length), line })
        }
        style={styles.line}
        onPress={() => onPress(line)}
      >
        <LineWords line={line} getWordMark={getWordMark} onLookUp={onLookUp} onPress={onPress} />
      </Touchable>
      {translationLanguageCode !== null && (
        <View style={styles.translation}>
          <TranslatedText
            text={line.text}
            languageCode={translationLanguageCode}
            color="textSecondary"
            onPress={() => onPress(line)}
          />
        </View>
      )}
      {isSelected && <LineActions lineIndex={line.index} onTranslate={() => onTranslate(line)} />}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: { borderRadius: radii.control, borderLeftWidth: 4, borderLeftColor: 'transparent' },
  selected: { backgroundColor: palette.card },
  active: { borderLeftColor: palette.primary, backgroundColor: palette.activeLine },
  line: { justifyContent: 'center', padding: spacingScale.sm },
  translation: {
    paddingHorizontal: spacingScale.sm,
    paddingBottom: spacingScale.sm,
    marginTop: -spacingScale.xs,
  },
}));
