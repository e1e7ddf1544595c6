import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MyWord } from '@/lib/vocabulary/myWord';
import { createThemedStyles, radii, spacingScale } from '@/theme';

import { BOX_APPEARANCES } from './boxAppearances';
import { WordSummary } from './WordSummary';

interface Props {
  word: MyWord;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its section of one card, because a virtualized list has no view around its rows. */
export function MyWordRow({ word, isFirst, isLast }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const appearance = BOX_APPEARANCES[word.box];
  return (
    <View style={[styles.section, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        aria-label={`${word.word}, ${word.meaning}, ${appearance.label}`}
        accessibilityHint="Edit or delete this word"
        style={styles.row}
        onPress={() => navigation.navigate('WordEditor', { wordId: word.id })}
      >
        <WordSummary word={word} />
        <Badge {...appearance} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: {
    marginHorizontal: spacingScale.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  first: {
    paddingTop: spacingScale.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacingScale.lg,
    paddingBottom: spacingScale.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
}));
