import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, IconTile, TouchableCard } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getDisabledHint } from '@/lib/games/availability';
import { GAME_KINDS, type GameKind } from '@/lib/games/gameKinds';
import type { WordCounts } from '@/lib/vocabulary/wordCounts';
import { createThemedStyles, maxFontScales, spacingScale } from '@/theme';

import { GAME_APPEARANCES } from './gameAppearances';

export function GameMenu({ counts }: { counts: WordCounts }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {GAME_KINDS.map((kind) => (
        <GameButton key={kind} kind={kind} counts={counts} />
      ))}
    </View>
  );
}

function GameButton({ kind, counts }: { kind: GameKind; counts: WordCounts }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { title, description, icon, tone } = GAME_APPEARANCES[kind];
  const disabledHint = getDisabledHint(kind, counts);
  const isDisabled = disabledHint !== null;
  const showsDueCount = kind === 'flashcards' && counts.due > 0;
  const caption =
    disabledHint ?? (showsDueCount ? `${counts.due.toLocaleString('en')} due today` : description);
  return (
    <TouchableCard
      aria-label={`${title}, ${caption}`}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      onPress={() => navigation.navigate('Game', { kind })}
    >
      {isDisabled ? <IconTile icon="lock" tone="grey" /> : <IconTile icon={icon} tone={tone} />}
      <View>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.md,
    paddingBottom: spacingScale.xs,
  },
  button: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacingScale.md },
  disabled: { backgroundColor: palette.inset },
}));
